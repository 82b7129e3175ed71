import { proxy } from "valtio";
import { Workbox } from "workbox-window";
import type { AppUpdates } from "./app-updates";

declare const __DEV__: boolean;

const CHECK_EVERY_MS = 60 * 60 * 1000;

/** Installs the service worker with which the app starts offline. A new version waits until the user asks for it. */
export function watchForUpdates(): AppUpdates {
  const updates = proxy<AppUpdates>({ check() {} });
  // Plain HTTP has no service workers.
  if (__DEV__ || !("serviceWorker" in navigator)) return updates;
  const worker = new Workbox("/service-worker.js");
  worker.addEventListener("waiting", () => {
    updates.install = () => worker.messageSkipWaiting();
  });
  // Every tab reloads, so that two versions never share one storage. Unsaved input is on disk.
  worker.addEventListener("controlling", () => updates.install && window.location.reload());
  updates.check = () => void worker.update().catch(() => {});
  worker.register().catch(() => {});
  setInterval(updates.check, CHECK_EVERY_MS);
  return updates;
}
