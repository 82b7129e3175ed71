import { SCREENS } from "./screens";

/** A phone's app is one file. */
export async function loadScreens(): Promise<typeof SCREENS> {
  return SCREENS;
}
