import type { Permission } from "../access/permissions";
import { parse, type Schema } from "../records/schema";
import type { Transaction } from "./transaction";

interface Definition<Input> {
  input: Schema<Input>;
  /** The least that a role needs. The effect may ask for more once it has seen the record. */
  permission: Permission;
  /** Needs rows that devices do not hold, so it is never queued. */
  serverOnly?: true;
  effect(transaction: Transaction, input: Input): Promise<void>;
}

/** A write. The server, a device's local copy and the in-memory store all run the same one. */
export interface Command<Input> extends Definition<Input> {
  run(transaction: Transaction, input: unknown): Promise<void>;
}

export function defineCommand<Input>(definition: Definition<Input>): Command<Input> {
  return {
    ...definition,
    async run(transaction, input) {
      transaction.require(definition.permission);
      await definition.effect(transaction, parse(definition.input, input));
    },
  };
}
