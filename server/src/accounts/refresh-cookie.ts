import { TOKEN_MODE_HEADER } from "@rollbook/core/accounts/forms";
import type { FastifyReply, FastifyRequest } from "fastify";
import { REFRESH_SECONDS } from "./sign-ins";

export interface RefreshCookie {
  token: string | undefined;
  set(reply: FastifyReply, token: string): void;
  clear(reply: FastifyReply): void;
}

/** Only for a request that asks for it. Another site's page cannot set that header, and so cannot use the cookie. */
export function refreshCookieOf(request: FastifyRequest, publicUrl: string | undefined): RefreshCookie | undefined {
  if (request.headers[TOKEN_MODE_HEADER] !== "cookie") return undefined;
  const secure = [publicUrl, request.headers.origin].some((url) => url?.startsWith("https:"));
  // The prefix keeps a neighbouring subdomain from planting a cookie of its own. Browsers allow it only over HTTPS.
  const name = secure ? "__Host-rollbook_refresh" : "rollbook_refresh";
  const options = { path: secure ? "/" : "/auth", httpOnly: true, sameSite: "strict", secure } as const;
  return {
    token: request.cookies[name],
    set: (reply, token) => reply.setCookie(name, token, { ...options, maxAge: REFRESH_SECONDS }),
    clear: (reply) => reply.clearCookie(name, options),
  };
}
