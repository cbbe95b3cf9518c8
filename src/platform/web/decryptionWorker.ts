import { decryptTexts } from "../common/decryptTexts";
import type { DecryptionRequest } from "./decryptInWorker";
import { wrapCryptoKey } from "./wrapCryptoKey";

// Only a reported error reaches the page, which would otherwise wait for a response forever.
self.onmessageerror = reportError;
self.onmessage = ({ data }: MessageEvent<DecryptionRequest>) => {
  decryptTexts(wrapCryptoKey(data.key), data.texts)
    .then((plaintexts) => self.postMessage(plaintexts))
    .catch(reportError);
};
