import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished } from "vitest";
import { BUILT_COMMAND, startRollbook } from "../../../scripts/start-rollbook";

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), "rollbook-cli-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** The built command as a server, until the test ends. */
export async function started(commandLine, { env = {}, ...launch } = {}) {
  const server = await startRollbook(commandLine, env.DATABASE_URL, BUILT_COMMAND, { env, ...launch });
  onTestFinished(server.stop);
  return server;
}

/** What the built command prints. */
export async function printed(commandLine, env = {}) {
  const options = { env: { ...process.env, DATABASE_URL: "", ...env }, timeout: 60_000 };
  return (await promisify(execFile)(process.execPath, [BUILT_COMMAND, ...commandLine], options)).stdout;
}

/** The one line with which the built command fails. */
export async function failure(commandLine, env = {}) {
  const { code, stderr } = await printed(commandLine, env).catch((error) => error);
  expect(code).toBe(1);
  expect(stderr.trim().split("\n")).toHaveLength(1);
  return stderr;
}
