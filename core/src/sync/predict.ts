import { resolveActor } from "../access/actor";
import { COMMANDS } from "../commands/registry";
import { Transaction } from "../commands/transaction";
import type { Membership } from "../organizations/organization";
import { isProblem } from "../problems/problem";
import type { MemoryTables } from "../store/memory-tables";
import type { QueuedWrite } from "./queue";

type Write = Pick<QueuedWrite, "id" | "name" | "input" | "madeAt">;

/** Runs a write on a device's rows, as of when it was made, and returns its effect as a layer. */
export function predict(tables: MemoryTables, membership: Membership, write: Write): Promise<MemoryTables> {
  return tables.transaction(async (layer) => {
    const actor = await resolveActor(membership, layer, write.madeAt);
    const occasion = { commandId: write.id, madeAt: write.madeAt, origin: "prediction" } as const;
    await COMMANDS[write.name].run(new Transaction(layer, actor, occasion), write.input);
  });
}

/** A device holds only part of the rows, so a row that it lacks is for the server to judge. */
export function isOnlyMissingRow(error: unknown): boolean {
  if (!isProblem(error)) return false;
  return (
    error.code === "not-found" ||
    (error.code === "invalid" && error.errors.every(({ code }) => code === "unknown-reference"))
  );
}

/** Shows each write that still fits the rows. One that no longer does stays queued for the server's verdict. */
export async function replay(tables: MemoryTables, membership: Membership, writes: Write[]): Promise<void> {
  for (const write of writes) {
    try {
      tables.commit(await predict(tables, membership, write));
    } catch (error) {
      if (!isProblem(error)) throw error;
    }
  }
}

/** The records that a save would create. A later write that mentions one of them depends on this one. */
export function createdIds({ name, input }: Pick<Write, "name" | "input">): string[] {
  type Save = { id?: string; updateOnly?: boolean };
  const saves = name === "records.saveBatch" ? (input as { records: Save[] }).records : [input as Save];
  return /\.save/.test(name) ? saves.flatMap(({ id, updateOnly }) => (id && !updateOnly ? [id] : [])) : [];
}
