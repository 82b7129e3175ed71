import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyInstance } from "fastify";
import { type AccountOptions, accountRoutes } from "../accounts/routes";
import { createTokens } from "../accounts/tokens";
import { WriteQueue } from "../commands/write-queue";
import type { Database } from "../database/database";
import { createMailer, type MailSettings } from "../mail/mailer";
import type { Services } from "../services";
import { ChangeFeed } from "../sync/change-feed";
import { describeFault, replyWithProblem } from "./errors";
import { FEATURE_ROUTES } from "./feature-routes";
import { documented, objectOf, registerOpenApi, TEXT } from "./openapi";
import { refuseOtherSites } from "./origins";
import { registerSecurityHeaders } from "./security-headers";
import { registerWebApp } from "./web-app";

const MAX_REQUEST_BYTES = 2 * 1024 * 1024;
/** Time to send a request, which for a spreadsheet on a weak signal is long. Without a limit, a stalled one stays for ever. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export interface ServerOptions extends AccountOptions {
  database: Database;
  /** The folder of the built web app. Without it, only the API is served. */
  webFolder?: string;
  mail?: MailSettings | undefined;
  /** The addresses whose `X-Forwarded-*` headers are believed. By default, nobody's are. */
  trustProxy?: string[] | undefined;
  now?: () => number;
}

/** Many clients declare JSON on every request, even on one without a body. */
function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body: string, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Closing the server closes the database too. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { database, now = Date.now } = options;
  // Requests are not logged, and at this level only faults are.
  const app = Fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    logger: { level: "warn", stream: process.stderr },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: replyWithProblem,
  });
  const logAs =
    (what: string) =>
    (error: Error): void =>
      app.log.error({ fault: describeFault(error) }, what);
  const changeFeed = new ChangeFeed(database, logAs("change feed failed"));
  const mailer = options.mail && (await createMailer(options.mail, logAs("mail failed")));
  const services: Services = {
    database,
    writeQueue: new WriteQueue(database.sql),
    changeFeed,
    mailer,
    now,
    logFault: (what, error) => logAs(what)(error),
    tokens: await createTokens(database.sql, now),
  };
  app.setErrorHandler(replyWithProblem);
  app.addHook("onClose", async () => {
    changeFeed.close();
    await database.close();
  });

  acceptOnlyJson(app);
  await registerSecurityHeaders(app);
  await app.register(cookie);
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  refuseOtherSites(app, options.publicUrl);
  await registerWebApp(app, options.webFolder);
  await registerOpenApi(app);

  const health = documented(() => ({
    summary: "Whether the server can reach its database",
    reply: objectOf({ status: TEXT }),
    public: true,
  }));
  app.get("/health", health, async () => {
    await database.sql.selectFrom("settings").select("name").limit(1).execute();
    return { status: "ok" };
  });
  accountRoutes(app, services, options);
  for (const routes of FEATURE_ROUTES) routes(app, services);
  return app;
}
