import { THEME_COLORS } from "../../theme/colors";

const colors = THEME_COLORS.light;

/** The printer provides the font families Inter (400, 600) and Fraunces (600). */
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; }
body {
  font: 400 9.5pt/1.4 Inter, sans-serif; color: ${colors.text}; overflow-wrap: break-word;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
article + article { break-before: page; }
header { padding-bottom: 10pt; border-bottom: 1.5pt solid ${colors.action}; }
header p { color: ${colors.textMuted}; }
header .eyebrow { font-weight: 600; color: ${colors.action}; }
h1, h2, .figure strong { font-family: Fraunces, serif; font-weight: 600; line-height: 1.2; }
h1 { font-size: 26pt; margin: 2pt 0 4pt; }
h2 { font-size: 14pt; margin: 18pt 0 2pt; break-after: avoid; }
h3 { font-size: 10pt; font-weight: 600; margin-top: 9pt; break-after: avoid; }
.details { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 16pt; }
.figures { display: flex; gap: 8pt; margin-top: 12pt; }
.figure { flex: 1; padding: 8pt 12pt; border-radius: 8pt; background: ${colors.background}; }
.figure strong { display: block; font-size: 18pt; }
.figure span, .empty, .note, footer { color: ${colors.textMuted}; }
.unbroken, tbody { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3.5pt 8pt 3.5pt 0; text-align: left; vertical-align: top; }
th { font-size: 8pt; font-weight: 600; color: ${colors.textMuted}; vertical-align: bottom; }
thead { break-inside: avoid; break-after: avoid; }
tbody tr:first-child td { border-top: 0.5pt solid ${colors.border}; }
.date { width: 84pt; }
.number { width: 70pt; padding: 3.5pt 0 3.5pt 4pt; text-align: right; font-variant-numeric: tabular-nums; }
tbody.total { break-before: avoid; font-weight: 600; }
tbody.total tr:first-child td { border-top: 1pt solid ${colors.textMuted}; }
.note { padding-top: 0; font-size: 8.5pt; white-space: pre-line; }
a { color: ${colors.action}; word-break: break-all; }
footer { margin-top: 16pt; font-size: 8pt; break-before: avoid; }
`;

/** Writes every character as a hexadecimal escape, which cannot end a CSS string or the element. */
function escapeCssString(text: string): string {
  return Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join("");
}

/** Page numbers run through the whole print job, so this suits only a single report. */
export const buildPageFooterStyles = (title: string) => `
@page {
  @bottom-left {
    content: "${escapeCssString(title)}";
    font: 8pt Inter, sans-serif; color: ${colors.textMuted};
  }
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 8pt Inter, sans-serif; color: ${colors.textMuted};
  }
}
`;
