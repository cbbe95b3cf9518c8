/**
 * A biometric or permission prompt, a picker or a share sheet moves the app to the background.
 * The adapters report theirs here, so that the lock can tell them from the user leaving.
 */
export interface SystemDialogs {
  /** Read this when the app state leaves "active". */
  isOpen(): boolean;
  /** Counts a dialog as open until the promise of `showDialog` settles. */
  track<Result>(showDialog: () => Promise<Result>): Promise<Result>;
}
