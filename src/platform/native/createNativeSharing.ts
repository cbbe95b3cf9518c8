import { shareAsync } from "expo-sharing";
import Share from "react-native-share";

import type { SharedBytes, SharedFile, Sharing } from "../../interfaces/Sharing";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";
import { createTemporaryPath, withSafeFileNames } from "../common/fileNames";
import { resolveFile } from "./nativeFileStore";

/**
 * A recipient sees the name on disk, so each file is copied under its readable name. The copies
 * stay until the next launch, because an Android app may read them after the sheet has closed.
 */
function copyForSharing(files: (SharedFile | SharedBytes)[]) {
  const directoryPath = createTemporaryPath();
  return Promise.all(
    withSafeFileNames(files).map(async (file) => {
      const copy = resolveFile(`${directoryPath}/${file.fileName}`);
      if ("bytes" in file) copy.write(file.bytes);
      else await resolveFile(file.path).copy(copy);
      return { uri: copy.uri, mimeType: file.mimeType };
    }),
  );
}

export function createNativeSharing(systemDialogs: SystemDialogs): Sharing {
  return {
    async shareText(text) {
      await systemDialogs.track(() => Share.open({ message: text, failOnCancel: false }));
      return "shared";
    },
    async shareFiles(files) {
      const copies = await copyForSharing(files);
      const [firstCopy] = copies;
      if (!firstCopy) return;
      // expo-sharing takes one file only.
      await systemDialogs.track<unknown>(() =>
        copies.length === 1
          ? shareAsync(firstCopy.uri, { mimeType: firstCopy.mimeType })
          : Share.open({ urls: copies.map(({ uri }) => uri), failOnCancel: false }),
      );
    },
  };
}
