import { loadAsync } from "expo-font";

import { openNotebook } from "../database/openNotebook";
import { selectDeviceSettings } from "../database/settings";
import type { Services } from "../interfaces/Services";
import { createBackgroundServices } from "../services/backgroundServices";
import { createStore } from "../store/createStore";
import { FONT_SOURCES } from "../theme/fonts";
import { i18n } from "../translations/i18n";
import { resolveLanguage } from "../translations/languages";

export type AppRuntime = Awaited<ReturnType<typeof startApp>>;

/** Prepares everything that the first screen needs, while the splash screen shows. */
export async function startApp(services: Services) {
  // The device's language applies first, so that a failure to open is reported in it.
  await i18n.changeLanguage(resolveLanguage(services.appInfo.languageTags));
  const [notebook] = await Promise.all([
    services.openDatabase().then(openNotebook),
    // A missing font must not lock the teacher out; the system font takes its place.
    loadAsync(FONT_SOURCES).catch((error: unknown) => console.warn("Font loading failed", error)),
  ]);
  const { language } = await notebook.read(selectDeviceSettings);
  if (language) await i18n.changeLanguage(language);
  const [store, backgroundServices] = await Promise.all([
    createStore(notebook),
    createBackgroundServices(notebook, services),
  ]);
  return { notebook, store, backgroundServices };
}
