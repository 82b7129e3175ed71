import { useEffect, useState } from "react";
import type { SCREENS, Screens } from "./screens";
import { SIGNED_OUT } from "./screens-signed-out";

/**
 * A browser loads the screens after sign-in as one script. With a script for each, opening one could fail later:
 * offline before the service worker holds them all, or once an update has replaced them.
 */
export function useScreens(stage: "signedOut" | keyof typeof SCREENS): Screens | "loading" | "failed" {
  const [loaded, setLoaded] = useState<typeof SCREENS | "loading" | "failed">("loading");
  const signedIn = stage !== "signedOut";
  useEffect(() => {
    if (!signedIn) return;
    import("./screens").then(
      (module) => setLoaded(module.SCREENS),
      () => setLoaded("failed"),
    );
  }, [signedIn]);
  if (!signedIn) return SIGNED_OUT;
  return typeof loaded === "string" ? loaded : loaded[stage];
}
