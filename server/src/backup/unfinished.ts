import { rmSync } from "node:fs";

/** Runs `work`, which writes a file and then renames it. If it fails or the process exits, no personal data stays there. */
export async function withUnfinishedFile<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  const discard = (): void => rmSync(path, { force: true });
  process.once("exit", discard);
  try {
    discard();
    return await work();
  } finally {
    process.off("exit", discard);
    discard();
  }
}

/** Dying of a signal would leave the unfinished file behind. */
export function exitOnSignals(): void {
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(1));
}
