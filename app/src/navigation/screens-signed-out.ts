import { ResetScreen } from "../accounts/reset-screen";
import { AcceptScreen, LoginScreen, RegisterScreen } from "../accounts/sign-in-screens";
import type { Screen, Screens } from "./screens";

/** A link can arrive at any stage. */
export const FROM_LINKS: Screen[] = [
  { name: "accept", path: "join", component: AcceptScreen, needsNoRows: true },
  { name: "reset", path: "reset-password", component: ResetScreen, needsNoRows: true },
];

export const SIGNED_OUT: Screens = [
  { name: "login", path: "", component: LoginScreen },
  { name: "register", path: "create-account", component: RegisterScreen },
  ...FROM_LINKS,
];
