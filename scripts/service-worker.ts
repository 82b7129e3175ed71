import { appendFileSync } from "node:fs";

/** Chromium puts off a new version, for minutes, if a request reaches the old worker just as the user asks to update. */
const API_PASSES_BY = `
self.addEventListener("install", (event) => event.waitUntil(event.addRoutes?.(
  ["/orgs", "/orgs/*", "/auth/*"].map((pathname) => ({ condition: { urlPattern: { pathname } }, source: "network" })),
)));
`;

/** Writes the worker that keeps the built app in the browser. It never stores a reply of the API. */
export async function writeServiceWorker(webFolder: string): Promise<void> {
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    swDest: `${webFolder}/service-worker.js`,
    globDirectory: webFolder,
    globPatterns: ["**/*.{html,js,svg,png}", "manifest.json"],
    // These are named after their content, so the page's own download of them serves.
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/(orgs|auth|health|openapi\.json)(\/|$)/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  appendFileSync(`${webFolder}/service-worker.js`, API_PASSES_BY);
}
