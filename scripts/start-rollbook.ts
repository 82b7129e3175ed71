import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

/** `TEST_COMMAND` points the tests at an installed copy instead. */
export const BUILT_COMMAND = process.env.TEST_COMMAND ?? fileURLToPath(new URL("../dist/rollbook.js", import.meta.url));

export interface RunningServer {
  url: string;
  pid: number;
  /** The lines of its log so far, if `keepLog` was given. */
  log: string[];
  /** Resolves to its exit code. */
  stop(): Promise<number | null>;
  /** Ends it as a power cut would. */
  kill(): Promise<unknown>;
}

interface Launch {
  /** A program, with its arguments, that in turn runs the command. */
  within?: string[];
  env?: NodeJS.ProcessEnv;
  /** Keeps the log instead of showing it. */
  keepLog?: boolean;
}

/** Starts the built command as an operator would, on a free port unless one is given, and waits until it is ready. */
export async function startRollbook(
  commandLine: string[],
  databaseUrl = "",
  command = BUILT_COMMAND,
  { within = [], env, keepLog }: Launch = {},
): Promise<RunningServer> {
  const port = commandLine.includes("--port") ? [] : ["--port", "0"];
  const [program = "", ...words] = [...within, process.execPath, command, ...commandLine, ...port];
  const child = spawn(program, words, {
    env: { ...process.env, DATABASE_URL: databaseUrl, ROLLBOOK_LOG_LEVEL: "warn", ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const log: string[] = [];
  createInterface(child.stderr).on("line", (line) => (keepLog ? log.push(line) : console.error(line)));
  const closed = once(child, "close");
  const end = async (signal: NodeJS.Signals): Promise<number | null> => {
    child.kill(signal);
    await closed;
    return child.exitCode;
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /ready at .*?(http:[^\s)]+)\)?$/.exec(line)?.[1];
    if (url) return { url, pid: Number(child.pid), log, stop: () => end("SIGTERM"), kill: () => end("SIGKILL") };
  }
  throw new Error(["rollbook ended before it was ready", ...log].join("\n"));
}
