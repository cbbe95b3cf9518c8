import type { DocumentType } from "../../interfaces/DocumentPicker";

export const MIME_TYPE_BY_DOCUMENT_TYPE: Record<DocumentType, string> = {
  pdf: "application/pdf",
  any: "*/*",
};
