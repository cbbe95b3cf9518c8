import type { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { PaperSize, Printer } from "../../interfaces/Printer";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";
import { appendPageRule, PAGE_MARGIN, PAPER_DIMENSIONS } from "../common/pageLayout";
import { buildFontStyle } from "../common/printFonts";
import { moveToTemporaryFile } from "./nativeFileStore";

/** The print web view cannot read the app's files. */
async function readFontDataUrl(asset: Asset): Promise<string> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Font asset name=${asset.name} has no localUri.`);
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

/** iOS takes its margins from an option, Android from CSS. */
async function buildPrintOptions(documentHtml: string, paperSize: PaperSize) {
  const html = documentHtml + (await buildFontStyle(readFontDataUrl));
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
        const options = await buildPrintOptions(html, paperSize);
        await systemDialogs.track(() => printAsync(options));
      } catch (error) {
        // iOS rejects when the user closes the dialog without printing.
        if (!String(error).includes("Printing did not complete")) throw error;
      }
    },
    async createPdf(html, paperSize) {
      const { uri } = await printToFileAsync(await buildPrintOptions(html, paperSize));
      return moveToTemporaryFile(uri);
    },
  };
}
