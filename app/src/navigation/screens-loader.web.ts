import type { SCREENS } from "./screens";

/**
 * The screens after sign-in are one script. With a script for each, opening one could fail later:
 * offline before the service worker holds them all, or once an update has replaced them.
 */
export async function loadScreens(): Promise<typeof SCREENS> {
  return (await import("./screens")).SCREENS;
}
