/** Caches the app's files and asks the browser not to evict the notebook when the disk is full. */
export function enableOfflineUse(): void {
  if (!isSecureContext) return;
  // A browser may refuse either, for example in a private window. The app works without them.
  void Promise.allSettled([
    navigator.serviceWorker?.register("/service-worker.js"),
    navigator.storage.persist(),
  ]);
}
