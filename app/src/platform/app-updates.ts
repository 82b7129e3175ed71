import { proxy } from "valtio";

export interface AppUpdates {
  /** Set while a newer version is downloaded and waiting. It restarts the app. */
  install?: (() => void) | undefined;
  check(): void;
}

/** A phone's app is updated by its store. */
export function watchForUpdates(): AppUpdates {
  return proxy({ check() {} });
}
