import { useEffect } from "react";

const TOGGLE_SELECTOR = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

function activateToggle(event: KeyboardEvent): void {
  const { target } = event;
  if (event.key !== " " || !(target instanceof HTMLElement)) return;
  if (!target.matches(TOGGLE_SELECTOR)) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** React Native for Web accepts the space bar only on buttons; ARIA also expects it on toggles. */
export function useSpaceKeyActivation(): void {
  useEffect(() => {
    document.addEventListener("keydown", activateToggle);
    return () => document.removeEventListener("keydown", activateToggle);
  }, []);
}
