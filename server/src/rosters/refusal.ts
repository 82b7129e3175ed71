import type { MessageParams } from "@rollbook/core/problems/problem";
import { type Message, type RefusalCode, refusalMessage } from "@rollbook/core/rosters/messages";
import type { Roster } from "@rollbook/core/rosters/roster";

/** Ends the reading of a file. Callers get it as the roster's `refusal`. */
export class Refusal extends Error {
  readonly reason: Message<RefusalCode>;

  constructor(code: RefusalCode, params?: MessageParams) {
    super(code);
    this.reason = refusalMessage(code, params);
  }
}

export function emptyRoster(): Roster<never> {
  return { sheets: [], columns: [], questions: [], people: [], problems: [], duplicates: [] };
}

export function refusedRoster({ reason }: Refusal): Roster<never> {
  return { refusal: reason, ...emptyRoster() };
}
