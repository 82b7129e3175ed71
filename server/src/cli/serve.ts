import type { AddressInfo } from "node:net";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import type { FastifyInstance } from "fastify";
import type { Database } from "../database/database";
import { type DatabaseLocation, openDatabase } from "../database/open";
import { createServer, type ServerOptions } from "../http/server";
import type { MailSettings } from "../mail/mailer";
import { explainDatabaseError, explainListenError, OperatorError } from "./operator-error";

export interface Address {
  host: string;
  port: number;
}

export interface ServeOptions extends Address {
  data: string;
  url?: string;
  signUp: boolean;
}

export function openOrExplain(location: DatabaseLocation): Promise<Database> {
  return openDatabase(location).catch((error: Error) => {
    throw explainDatabaseError(location, error);
  });
}

/** Serves the API and the web app until the process is told to stop. */
export async function listen({ host, port }: Address, options: ServerOptions): Promise<FastifyInstance> {
  const app = await createServer({ ...options, webFolder: fileURLToPath(new URL("./web", import.meta.url)) });
  await app.ready();
  await app.listen({ host, port }).catch(async (error: Error) => {
    await app.close();
    throw explainListenError(host, port, error);
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
  const local = `http://${host.includes(":") ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  console.log(`Rollbook is ready at ${options.publicUrl ? `${options.publicUrl} (listening on ${local})` : local}`);
  return app;
}

export function locateDatabase(folder: string): DatabaseLocation {
  const { DATABASE_URL } = process.env;
  return DATABASE_URL ? { url: DATABASE_URL } : { folder: resolve(folder) };
}

function mailSettings(publicUrl: string | undefined): MailSettings | undefined {
  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = process.env;
  if (!smtpUrl) return undefined;
  if (!/^smtps?:$/.test(URL.parse(smtpUrl)?.protocol ?? ""))
    throw new OperatorError("SMTP_URL must look like smtps://user:password@mail.example.org.");
  if (!from || !publicUrl)
    throw new OperatorError("With SMTP_URL, also set MAIL_FROM, and give --url for the links in mails.");
  return { smtpUrl, from, publicUrl };
}

export async function serve({ data, url, signUp, ...address }: ServeOptions): Promise<void> {
  const mail = mailSettings(url);
  await listen(address, {
    database: await openOrExplain(locateDatabase(data)),
    publicUrl: url,
    signUpOpen: signUp,
    mail,
  });
}
