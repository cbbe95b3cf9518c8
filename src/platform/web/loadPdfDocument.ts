import { Asset } from "expo-asset";
import { getDocument, PDFWorker } from "pdfjs-dist/legacy/build/pdf.mjs";
import jbig2Decoder from "pdfjs-dist/wasm/jbig2.wasm";
import jpeg2000Decoder from "pdfjs-dist/wasm/openjpeg.wasm";

// Scanned scores are mostly JBIG2, CCITT or JPEG 2000 images.
const DECODER_BY_FILE_NAME = { "jbig2.wasm": jbig2Decoder, "openjpeg.wasm": jpeg2000Decoder };

/** PDF.js expects its decoders in one directory, but the export gives them hashed names. */
class BundledWasmFactory {
  async fetch({ filename }: { filename: keyof typeof DECODER_BY_FILE_NAME }) {
    const response = await fetch(Asset.fromModule(DECODER_BY_FILE_NAME[filename]).uri);
    return new Uint8Array(await response.arrayBuffer());
  }
}

// Shared by all documents: destroying one leaves a worker that was passed in running.
const worker = PDFWorker.create({ port: new Worker(new URL("./pdfWorker", window.location.href)) });

export function loadPdfDocument(data: ArrayBuffer) {
  return getDocument({
    data,
    worker,
    WasmFactory: BundledWasmFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
  }).promise;
}
