import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the built command on a free port, as an operator would, and waits until it prints its address. */
export async function startRollbook(commandLine: string[], databaseUrl = ""): Promise<RunningServer> {
  const command = fileURLToPath(new URL("../dist/rollbook.js", import.meta.url));
  const child = spawn(process.execPath, [command, ...commandLine, "--port", "0"], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const stop = async (): Promise<void> => {
    child.kill();
    await exited;
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (url) return { url, stop };
  }
  throw new Error("rollbook ended before it was ready");
}
