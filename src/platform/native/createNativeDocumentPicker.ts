import { getDocumentAsync } from "expo-document-picker";

import type { PickDocument } from "../../interfaces/DocumentPicker";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";
import { MIME_TYPE_BY_DOCUMENT_TYPE } from "../common/documentTypes";
import { moveToTemporaryFile, resolveFile } from "./nativeFileStore";

export function createNativeDocumentPicker(systemDialogs: SystemDialogs): PickDocument {
  return async (type) => {
    const { assets } = await systemDialogs.track(() =>
      getDocumentAsync({ type: MIME_TYPE_BY_DOCUMENT_TYPE[type], copyToCacheDirectory: true }),
    );
    const asset = assets?.[0];
    if (!asset) return null;
    const path = await moveToTemporaryFile(asset.uri);
    return { path, fileName: asset.name, byteCount: resolveFile(path).size };
  };
}
