import type { Printer } from "../../interfaces/Printer";
import { appendPageRule } from "../common/pageLayout";
import { buildFontStyle } from "../common/printFonts";

const FRAME_ID = "print-frame";
// Otherwise the browser first lays the pages out in the frame's zero width, a letter on each line.
const PRINT_ONLY_STYLE = "<style>@media screen { body { display: none } }</style>";

export const webPrinter: Printer = {
  async print(html, paperSize) {
    // Not every browser blocks in print(), so a frame stays until the next one replaces it.
    document.getElementById(FRAME_ID)?.remove();

    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.inert = true;
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
    frame.sandbox.add("allow-same-origin", "allow-modals");
    const fontStyle = await buildFontStyle(async (asset) => asset.uri);
    frame.srcdoc = appendPageRule(
      html.replace("</head>", `${PRINT_ONLY_STYLE}</head>`) + fontStyle,
      paperSize,
    );
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await Promise.all([...(frame.contentDocument?.fonts ?? [])].map((font) => font.load()));
    frame.contentWindow?.print();
  },
  createPdf: null,
};
