// All that a browser need not load for signing in, as one script. With a script for each screen, opening one could
// fail later: offline before the service worker holds them all, or once an update has replaced them.
// And Metro would add whatever two such scripts share to the first download.
export { HttpStore } from "@rollbook/core/sync/http-store";
export { SCREENS } from "./navigation/screens";
