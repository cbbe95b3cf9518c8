import { getDocumentAsync } from "expo-document-picker";

import type { PickDocument } from "../../interfaces/DocumentPicker";
import { MIME_TYPE_BY_DOCUMENT_TYPE } from "../common/documentTypes";
import { createTemporaryPath } from "../common/fileNames";
import { putBlob } from "./blobStore";

export const pickWebDocument: PickDocument = async (type) => {
  const result = await getDocumentAsync({ type: MIME_TYPE_BY_DOCUMENT_TYPE[type], base64: false });
  const file = result.assets?.[0]?.file;
  if (!file) return null;
  const path = createTemporaryPath();
  // IndexedDB may store a File as a reference to the user's disk; a Blob is copied.
  await putBlob(path, new Blob([file]));
  return { path, fileName: file.name, byteCount: file.size };
};
