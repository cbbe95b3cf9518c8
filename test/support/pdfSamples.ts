/** Enough for the signature check and the fake PDF view, which counts the page objects. */
export function buildFakePdf(pageCount: number): string {
  return `%PDF-1.7\n${"<< /Type /Page >>\n".repeat(pageCount)}%%EOF`;
}

export const DAMAGED_PDF = "%PDF-1.7\nThe rest of the file is lost.";

/** Its encryption dictionary matches no password, so every reader asks for one. */
export const PROTECTED_PDF = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj
4 0 obj << /Filter /Standard /V 1 /R 2 /P -4 /O <${"11".repeat(32)}> /U <${"22".repeat(32)}> >> endobj
trailer << /Root 1 0 R /Encrypt 4 0 R /ID [<33> <33>] >>
%%EOF`;
