import type { Printer } from "../../interfaces/Printer";
import { appendPageRule } from "../common/pageLayout";

const FRAME_ID = "print-frame";

export const webPrinter: Printer = {
  async print(html, paperSize) {
    // Not every browser blocks in print(), so a frame stays until the next one replaces it.
    document.getElementById(FRAME_ID)?.remove();

    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.inert = true;
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.srcdoc = appendPageRule(html, paperSize);
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },
  createPdf: null,
};
