import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyError, type FastifyInstance, type LogLevel } from "fastify";
import { type AccountOptions, accountRoutes } from "../accounts/routes";
import { createTokens } from "../accounts/tokens";
import { WriteQueue } from "../commands/write-queue";
import type { Database } from "../database/database";
import { createMailer, type MailSettings } from "../mail/mailer";
import { LedgerPacker } from "../reports/ledger/packer";
import type { Services } from "../services";
import { ChangeFeed } from "../sync/change-feed";
import { refusalOf, replyWithProblem } from "./errors";
import { FEATURE_ROUTES } from "./feature-routes";
import { healthRoute } from "./health";
import { faultLogger, loggingOptions, logRequests } from "./logging";
import { registerOpenApi } from "./openapi";
import { refuseOtherSites } from "./origins";
import { registerSecurityHeaders } from "./security-headers";
import { registerWebApp } from "./web-app";

const MAX_REQUEST_BYTES = 2 * 1024 * 1024;
/** Time to send a request, which for a spreadsheet on a weak signal is long. Without a limit, a stalled one stays for ever. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
/** A device says only who it is. One that has lost its signal never answers a close, and must not hold up a shutdown. */
const SOCKET_OPTIONS = { maxPayload: 4096, closeTimeout: 1000 };

export interface ServerOptions extends AccountOptions {
  database: Database;
  /** The folder of the built web app. Without it, only the API is served. */
  webFolder?: string;
  mail?: MailSettings | undefined;
  /** The addresses whose `X-Forwarded-*` headers are believed. By default, nobody's are. */
  trustProxy?: string[] | undefined;
  logLevel?: LogLevel;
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
  const { database, now = Date.now, logLevel = "warn" } = options;
  const app = Fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    ...loggingOptions(logLevel),
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: (error, _, reply) => replyWithProblem(error, reply),
  });
  const logFault = faultLogger(app);
  const changeFeed = new ChangeFeed(database, (error) => logFault("change feed failed", error));
  const mailer = options.mail && (await createMailer(options.mail, (error) => logFault("mail failed", error)));
  const services: Services = {
    database,
    writeQueue: new WriteQueue(database),
    changeFeed,
    ledgerPacker: new LedgerPacker(database, (error) => logFault("packing the ledger failed", error)),
    mailer,
    now,
    logFault,
    tokens: await createTokens(database.sql, now),
  };
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (!refusalOf(error)) logFault("request failed", error, request);
    replyWithProblem(error, reply);
  });
  logRequests(app);
  app.addHook("onClose", async () => {
    changeFeed.close();
    await services.ledgerPacker.stop();
    await database.close();
  });

  acceptOnlyJson(app);
  registerSecurityHeaders(app);
  await app.register(cookie);
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
  await app.register(websocket, { options: SOCKET_OPTIONS });
  refuseOtherSites(app, options.publicUrl);
  await registerWebApp(app, options.webFolder);
  await registerOpenApi(app);

  healthRoute(app, services);
  accountRoutes(app, services, options);
  for (const routes of FEATURE_ROUTES) routes(app, services);
  return app;
}
