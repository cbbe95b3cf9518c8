import { decryptTexts } from "../common/decryptTexts";
import type { DecryptionRequest } from "./decryptInWorker";
import { wrapCryptoKey } from "./wrapCryptoKey";

self.onmessage = async ({ data }: MessageEvent<DecryptionRequest>) => {
  self.postMessage(await decryptTexts(wrapCryptoKey(data.key), data.texts));
};
