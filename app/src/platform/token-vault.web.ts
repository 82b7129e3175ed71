import type { SignInReply } from "@rollbook/core/accounts/forms";
import type { TokenVault } from "@rollbook/core/sync/api-client";

/** The access token lives as long as the page. The refresh token is a cookie that no script can read. */
export function createTokenVault(): TokenVault {
  let held: SignInReply | undefined;
  return {
    mode: "cookie",
    load: async () => held,
    async save(tokens) {
      held = tokens;
    },
  };
}
