import serveStatic from "@fastify/static";
import { Problem } from "@rollbook/core/problems/problem";
import type { FastifyInstance } from "fastify";

const API_PATH = /^\/(orgs|auth)(\/|$)/;

/** Serves the built app. Every screen has its own URL, so any page that a browser asks for is the app. */
export async function registerWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await app.register(serveStatic, { root: folder, wildcard: false, preCompressed: true, cacheControl: false });
  }
  app.addHook("onRequest", async ({ url }, reply) => {
    // Files under /_expo are named after their content. Nothing else may be kept: it may be personal.
    reply.header("cache-control", url.startsWith("/_expo/") ? "public, max-age=31536000, immutable" : "no-store");
  });
  app.setNotFoundHandler((request, reply) => {
    // During an upgrade, another server may already have the file.
    reply.header("cache-control", "no-store");
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (folder && wantsPage && !API_PATH.test(request.url)) return reply.sendFile("index.html");
    throw new Problem("no-such-route");
  });
}
