import type { FastifyInstance } from "fastify";
import helmet from "helmet";

const [SELF, NONE] = ["'self'", "'none'"];

/** A page runs only the built app's own files, and can send nothing to any other address. */
const CONTENT_POLICY = {
  defaultSrc: [NONE],
  scriptSrc: [SELF],
  // React Native for Web, the toasts and the printed pages write their styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Photos come from the local copy and from the camera.
  imgSrc: [SELF, "data:", "blob:"],
  fontSrc: [SELF],
  connectSrc: [SELF],
  manifestSrc: [SELF],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

const PERMISSIONS_POLICY = "camera=(self), microphone=(), geolocation=()";

export function registerSecurityHeaders(app: FastifyInstance): void {
  // Fastify's plugin for Helmet would work these out afresh for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    xFrameOptions: { action: "deny" },
    // For Internet Explorer and Flash. Every reply would carry them over a metered signal.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("permissions-policy", PERMISSIONS_POLICY);
    setHeaders(request.raw, reply.raw, () => done());
  });
}
