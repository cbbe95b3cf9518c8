import type { Browser } from "@playwright/test";
import { range } from "es-toolkit";

import type { AppDriver } from "./AppDriver";
import { chooseFile } from "./chooseFile";

const STAFF_COUNT = 9;
const NOTES_PER_STAFF = 16;

function drawStaff(staffIndex: number, pageIndex: number): string {
  const top = 130 + staffIndex * 74;
  const lines = range(5).map((line) => `<path d="M40 ${top + line * 7}H555"/>`);
  const barlines = range(5).map((bar) => `<path d="M${40 + bar * 128.75} ${top}v28"/>`);
  const notes = range(NOTES_PER_STAFF).map((noteIndex) => {
    const x = 56 + noteIndex * 32.2;
    const y = top + 17.5 + 3.5 * Math.round(4 * Math.sin(noteIndex + staffIndex + pageIndex));
    return `<ellipse cx="${x}" cy="${y}" rx="4.2" ry="3"/><path d="M${x + 4} ${y}v-23"/>`;
  });
  return [...lines, ...barlines, ...notes].join("");
}

/** An A4 score printed by Chromium, with embedded fonts and compressed streams. */
export async function printScorePdf(browser: Browser, pageCount: number): Promise<Buffer> {
  const pages = range(pageCount).map(
    (pageIndex) => `<svg viewBox="0 0 595 840" style="display:block;break-after:page">
      <text x="297" y="80" text-anchor="middle" font-size="26">Study No. ${pageIndex + 1}</text>
      <g stroke="black" stroke-width="0.7">
        ${range(STAFF_COUNT)
          .map((staffIndex) => drawStaff(staffIndex, pageIndex))
          .join("")}
      </g>
    </svg>`,
  );
  const page = await browser.newPage();
  await page.setContent(`<body style="margin:0">${pages.join("")}</body>`);
  const pdf = await page.pdf({ format: "A4" });
  await page.close();
  return pdf;
}

/** Grows `pdf` to `byteCount` with white space, and repeats the trailer so that it stays valid. */
export function padPdf(pdf: Buffer, byteCount: number): Buffer {
  const trailer = pdf.subarray(pdf.lastIndexOf("startxref"));
  return Buffer.concat([pdf, Buffer.alloc(byteCount - pdf.length - trailer.length, "\n"), trailer]);
}

export function choosePdfFile(
  app: AppDriver,
  buttonName: string,
  file: { name: string; buffer: Buffer },
): Promise<void> {
  return chooseFile(app, buttonName, { ...file, mimeType: "application/pdf" });
}
