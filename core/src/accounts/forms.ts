import { email, type Kind, optional, signInName, text } from "../records/field";
import { type } from "../records/schema";

export interface User {
  id: string;
  email: string;
  name: string;
}

export interface SignInReply {
  accessToken: string;
  /** Absent in a browser, where it is an HttpOnly cookie. */
  refreshToken?: string;
  user: User;
}

/** A request with this header, set to "cookie", keeps its refresh token out of the page's reach. */
export const TOKEN_MODE_HEADER = "x-refresh-token-mode";

const password: Kind<string> = { schema: type("string <= 256"), error: "not-text" };
export const newPassword: Kind<string> = { schema: type("10 <= string <= 256"), error: "short-password" };
const name: Kind<string> = { ...text(80), blank: "", initial: "" };
/** Six digits from an authenticator app, or a recovery code. */
const twoStepCode = text(40);
const secondStep = { twoStepCode: optional(twoStepCode) };

export const REGISTER_FORM = { name, email, password: newPassword };
export const LOGIN_FORM = { name, email: signInName, password, ...secondStep };
export const FORGOT_FORM = { email: signInName };
export const RESET_FORM = { email: signInName, code: text(40), password: newPassword, ...secondStep };
export const PASSWORD_FORM = { currentPassword: password, newPassword };
export const ACCEPT_FORM = { name, email: signInName, code: text(40), password, ...secondStep };
export const START_TWO_STEP_FORM = { password };
export const CONFIRM_TWO_STEP_FORM = { twoStepCode };
export const BOTH_STEPS_FORM = { password, twoStepCode };
