import { Mutex } from "async-mutex";

import type { SealedText } from "../../interfaces/Cipher";

export interface DecryptionRequest {
  key: CryptoKey;
  texts: SealedText[];
}

// With one request at a time, a response needs no id.
const mutex = new Mutex();
let worker: Worker | null = null;

/** WebCrypto's cost for each call would otherwise be most of the main thread's work in a download. */
export function decryptInWorker(request: DecryptionRequest): Promise<(string | null)[]> {
  return mutex.runExclusive(() => sendRequest(request));
}

function sendRequest(request: DecryptionRequest): Promise<(string | null)[]> {
  return new Promise((resolve, reject) => {
    worker ??= new Worker(new URL("./decryptionWorker", window.location.href));
    worker.onmessage = ({ data }: MessageEvent<(string | null)[]>) => resolve(data);
    worker.onerror = worker.onmessageerror = () => {
      // The next request loads the script again.
      worker?.terminate();
      worker = null;
      reject(new Error("The decryption worker failed"));
    };
    worker.postMessage(request);
  });
}
