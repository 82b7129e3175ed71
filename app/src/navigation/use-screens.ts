import { useEffect, useState } from "react";
import type { SCREENS, Screens } from "./screens";
import { SIGNED_OUT } from "./screens-signed-out";

/** Only a browser can fail to load them. */
export function useScreens(stage: "signedOut" | keyof typeof SCREENS): Screens | "loading" | "failed" {
  const [loaded, setLoaded] = useState<typeof SCREENS | "loading" | "failed">("loading");
  const signedIn = stage !== "signedOut";
  useEffect(() => {
    if (!signedIn) return;
    import("../after-sign-in").then(
      (module) => setLoaded(module.SCREENS),
      () => setLoaded("failed"),
    );
  }, [signedIn]);
  if (!signedIn) return SIGNED_OUT;
  return typeof loaded === "string" ? loaded : loaded[stage];
}
