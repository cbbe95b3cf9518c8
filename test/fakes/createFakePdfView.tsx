import { useEffect, useEffectEvent } from "react";
import { Text } from "react-native";

import type { FilePath, FileStore } from "../../src/interfaces/FileStore";
import type { PdfError, PdfViewProps } from "../../src/interfaces/PdfView";

async function countPages(files: FileStore, path: FilePath): Promise<number | PdfError> {
  const byteCount = await files.getByteCount(path);
  if (byteCount === null) return "missing";
  const content = Buffer.from(await files.read(path, 0, byteCount)).toString("latin1");
  if (content.includes("/Encrypt")) return "password";
  return content.match(/\/Type\s*\/Page\b/g)?.length ?? "damaged";
}

/**
 * Counts "/Type /Page" in the file; "/Encrypt" means a password. It shows "PDF page N", and
 * `fireEvent(thatElement, "pageChange", 2)` is a swipe.
 */
export function createFakePdfView(files: FileStore) {
  return function FakePdfView({ path, pageNumber, onLoad, onError }: PdfViewProps) {
    const handleResult = useEffectEvent((result: number | PdfError) =>
      typeof result === "number" ? onLoad(result) : onError(result),
    );
    useEffect(() => {
      void countPages(files, path).then((result) => handleResult(result));
    }, [path]);
    return <Text>PDF page {pageNumber}</Text>;
  };
}
