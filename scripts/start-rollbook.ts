import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const BUILT_COMMAND = fileURLToPath(new URL("../dist/rollbook.js", import.meta.url));

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
  /** Ends it as a power cut would. */
  kill(): Promise<void>;
}

/** Starts the built command on a free port, as an operator would, and waits until it prints its address. */
export async function startRollbook(
  commandLine: string[],
  databaseUrl = "",
  command = BUILT_COMMAND,
): Promise<RunningServer> {
  const child = spawn(process.execPath, [command, ...commandLine, "--port", "0"], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const end = async (signal: NodeJS.Signals): Promise<void> => {
    child.kill(signal);
    await exited;
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (url) return { url, stop: () => end("SIGTERM"), kill: () => end("SIGKILL") };
  }
  throw new Error("rollbook ended before it was ready");
}
