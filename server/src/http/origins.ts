import { Problem } from "@rollbook/core/problems/problem";
import type { FastifyInstance, FastifyRequest } from "fastify";

/** Browsers set these headers, and no page can change them. Phones and scripts send no origin, or the server's own. */
function isFromOtherSite({ headers, host }: FastifyRequest, publicUrl: string | undefined): boolean {
  const { origin, "sec-fetch-site": site } = headers;
  if (site) return site !== "same-origin" && site !== "none";
  return origin !== undefined && origin !== publicUrl && URL.parse(origin)?.host !== host;
}

/** Another site may link to a page. It may not open the socket, or send anything, and so never use the cookie. */
export function refuseOtherSites(app: FastifyInstance, publicUrl: string | undefined): void {
  app.addHook("onRequest", async (request) => {
    const onlyReads = (request.method === "GET" || request.method === "HEAD") && !request.ws;
    if (!onlyReads && isFromOtherSite(request, publicUrl)) throw new Problem("wrong-origin");
  });
}
