import { resolveActor } from "../access/actor";
import { COMMANDS, isQueueable } from "../commands/registry";
import { Transaction } from "../commands/transaction";
import type { Membership } from "../organizations/organization";
import { isProblem } from "../problems/problem";
import type { MemoryTables } from "../store/memory-tables";
import type { QueuedWrite } from "./queued-write";

type Write = Pick<QueuedWrite, "id" | "name" | "input" | "madeAt">;

/** Runs a write on a device's rows, as of when it was made, and returns its effect as a layer. */
function predict(tables: MemoryTables, membership: Membership, write: Write): Promise<MemoryTables> {
  return tables.transaction(async (layer) => {
    const actor = await resolveActor(membership, layer, write.madeAt);
    const occasion = { commandId: write.id, madeAt: write.madeAt, origin: "prediction" } as const;
    await COMMANDS[write.name].run(new Transaction(layer, actor, occasion), write.input);
  });
}

/** A device holds only part of the rows, so a row that it lacks is for the server to judge. Any other refusal is thrown. */
export async function predictIfAble(
  tables: MemoryTables,
  membership: Membership,
  write: Write,
): Promise<MemoryTables | undefined> {
  try {
    return await predict(tables, membership, write);
  } catch (error) {
    if (isProblem(error, "not-found")) return undefined;
    if (isProblem(error, "invalid") && error.errors.every(({ code }) => code === "unknown-reference")) return undefined;
    throw error;
  }
}

/** Shows each write that still fits the rows. One that no longer does stays queued for the server's verdict. */
export async function replay(tables: MemoryTables, membership: Membership, writes: Write[]): Promise<void> {
  for (const write of writes.filter(({ name }) => isQueueable(name))) {
    try {
      tables.commit(await predict(tables, membership, write));
    } catch (error) {
      if (!isProblem(error)) throw error;
    }
  }
}
