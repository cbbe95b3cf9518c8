import type { SystemDialogs } from "../../interfaces/SystemDialogs";

export function createSystemDialogs(): SystemDialogs {
  let openCount = 0;
  return {
    isOpen: () => openCount > 0,
    async track(showDialog) {
      openCount += 1;
      try {
        return await showDialog();
      } finally {
        openCount -= 1;
      }
    },
  };
}
