import { canOpenURL } from "expo-linking";
import { Platform } from "react-native";
import Share from "react-native-share";

import type { ScoreReader, ScoreReaders } from "../../interfaces/ScoreReaders";
import type { Sharing } from "../../interfaces/Sharing";

// app.json must declare each id, or the system hides that app from this one.
const IOS_READERS: ScoreReader[] = [{ id: "forscore", name: "forScore" }];
const ANDROID_READERS: ScoreReader[] = [
  { id: "com.zubersoft.mobilesheetspro", name: "MobileSheets" },
  { id: "com.zubersoft.mobilesheetsfree", name: "MobileSheets Trial" },
];

/** `id` is a URL scheme on iOS and a package name on Android. */
async function isInstalled({ id }: ScoreReader): Promise<boolean> {
  if (Platform.OS === "ios") return canOpenURL(`${id}://`);
  return (await Share.isPackageInstalled(id)).isInstalled;
}

export function createNativeScoreReaders(sharing: Sharing): ScoreReaders {
  return {
    async listInstalled() {
      const readers = Platform.OS === "ios" ? IOS_READERS : ANDROID_READERS;
      const installedFlags = await Promise.all(readers.map(isInstalled));
      return readers.filter((_, index) => installedFlags[index]);
    },
    openScore: (_reader, file) => sharing.shareFiles([file]),
  };
}
