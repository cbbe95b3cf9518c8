import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { PaperSize, Printer } from "../../interfaces/Printer";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";
import { appendPageRule, PAGE_MARGIN, PAPER_DIMENSIONS } from "../common/pageLayout";
import { moveToTemporaryFile } from "./nativeFileStore";

/** iOS takes its margins from an option, Android from CSS. */
function buildPrintOptions(html: string, paperSize: PaperSize) {
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  return {
    ...PAPER_DIMENSIONS[paperSize],
    ...(Platform.OS === "ios" ? { html, margins } : { html: appendPageRule(html, paperSize) }),
  };
}

export function createNativePrinter(systemDialogs: SystemDialogs): Printer {
  return {
    async print(html, paperSize) {
      try {
        await systemDialogs.track(() => printAsync(buildPrintOptions(html, paperSize)));
      } catch (error) {
        // iOS rejects when the user closes the dialog without printing.
        if (!String(error).includes("Printing did not complete")) throw error;
      }
    },
    async createPdf(html, paperSize) {
      const { uri } = await printToFileAsync(buildPrintOptions(html, paperSize));
      return moveToTemporaryFile(uri);
    },
  };
}
