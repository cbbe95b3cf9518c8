import { setStringAsync } from "expo-clipboard";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { v4 as createUuid } from "uuid";

/** Lets the queries of the previous task return and render. */
export const IDLE_DELAY_MS = 400;

const ALLOWED_URL_SCHEME = /^(https?|mailto|tel|sms):/i;

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export function keepScreenAwake(): () => void {
  const tag = createUuid();
  // The system may refuse, for example in battery saver; the screen then dims as usual.
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

export async function openAllowedUrl(
  url: string,
  navigate: (url: string) => unknown,
): Promise<boolean> {
  if (!ALLOWED_URL_SCHEME.test(url)) return false;
  try {
    await navigate(url);
    return true;
  } catch {
    return false;
  }
}
