#!/usr/bin/env node
import { InvalidArgumentError, Option, program } from "commander";
import { version } from "../../../package.json";
import { checkRosterCommand } from "./check-roster";
import { demo } from "./demo";
import { OperatorError } from "./operator-error";
import { resetPassword } from "./reset-password";
import { serve } from "./serve";

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError("Use a number from 0 to 65535.");
  return Number(text);
}

function parseUrl(text: string): string {
  const url = URL.parse(text);
  if (!url || !/^https?:$/.test(url.protocol) || url.pathname !== "/") {
    throw new InvalidArgumentError("Use an address without a path, like https://rollbook.example.org.");
  }
  return url.origin;
}

// The database holds children's personal data, so its files are for this user alone.
process.umask(0o077);

program.name("rollbook").version(version).description("Projects, people, attendance and reports for nonprofits.");

program
  .command("serve")
  .description("Serve the API and the web app. Set DATABASE_URL to use PostgreSQL instead of the data folder.")
  .option("--port <number>", "port to listen on", parsePort, 8080)
  .option("--host <address>", "address to listen on", "127.0.0.1")
  .option("--data <folder>", "folder of the SQLite database", "rollbook-data")
  .option("--url <url>", "address at which users reach this server", parseUrl)
  .option("--no-sign-up", "create accounts by invitation only")
  .action(serve);

program
  .command("demo")
  .description("Serve an invented organization, with one-tap sign-in for each role.")
  .addOption(new Option("--size <size>", "2,000 or 20,000 people").choices(["small", "large"]).default("small"))
  .option("--port <number>", "port to listen on", parsePort, 8090)
  .option("--data <folder>", "keep the demo in this folder instead of a temporary one")
  .action(demo);

program
  .command("reset-password")
  .description("Print a one-time code with which an account sets a new password.")
  .argument("<name>", "the account's e-mail address or username")
  .option("--data <folder>", "folder of the SQLite database", "rollbook-data")
  .action(resetPassword);

program.addCommand(checkRosterCommand());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
