import { activityCommands } from "../activities/commands";
import { attendanceCommands } from "../attendance/commands";
import { registerWalkIn } from "../attendance/walk-in";
import { beneficiaryCommands } from "../beneficiaries/commands";
import { consentCommands } from "../beneficiaries/consent";
import { centerCommands } from "../centers/commands";
import { closureCommands } from "../closures/commands";
import { customFieldCommands } from "../custom-fields/commands";
import { mergeCommands } from "../duplicates/merge";
import { enrollByCode } from "../enrollments/by-code";
import { enrollmentCommands } from "../enrollments/commands";
import { moveCommands } from "../enrollments/moves";
import { erasePerson } from "../erasure/erase";
import { followUpCommands } from "../follow-ups/commands";
import { groupCommands } from "../groups/commands";
import { copyGroup } from "../groups/copy";
import { memberCommands } from "../members/commands";
import { photoCommands } from "../photos/commands";
import { programCommands } from "../programs/commands";
import { projectCommands } from "../projects/commands";
import { COLLECTIONS, type Collection } from "../records/collections";
import { saveInput } from "../records/record-commands";
import type { SaveInput } from "../records/save-record";
import { type } from "../records/schema";
import { sessionCommands } from "../sessions/commands";
import { seriesCommands } from "../sessions/series-commands";
import { staffAttendanceCommands } from "../staff/attendance";
import { staffCommands } from "../staff/commands";
import { type Command, defineCommand } from "./command";

const MAX_RECORDS_PER_BATCH = 2000;

export type SyncedCollection = Exclude<Collection, "members">;

const singleCommands = {
  ...projectCommands,
  ...centerCommands,
  ...groupCommands,
  ...staffCommands,
  ...beneficiaryCommands,
  ...enrollmentCommands,
  ...programCommands,
  ...activityCommands,
  ...sessionCommands,
  ...attendanceCommands,
  ...staffAttendanceCommands,
  ...photoCommands,
  ...consentCommands,
  ...seriesCommands,
  ...closureCommands,
  ...followUpCommands,
  ...moveCommands,
  ...customFieldCommands,
  ...mergeCommands,
  "beneficiaries.erase": erasePerson,
  "groups.copy": copyGroup,
  "attendance.registerWalkIn": registerWalkIn,
  ...memberCommands,
  "enrollments.byCode": enrollByCode,
};

/** Saves several records of one collection, all or none. */
const saveBatch = defineCommand<{ collection: SyncedCollection; records: SaveInput[] }>({
  input: type({
    collection: type.enumerated(...COLLECTIONS.filter((name) => name !== "members")),
    records: saveInput.array().atMostLength(MAX_RECORDS_PER_BATCH),
  }),
  permission: "records.saveBatch",
  async effect(transaction, { collection, records }) {
    for (const record of records) await singleCommands[`${collection}.save`].run(transaction, record);
  },
});

/** Every write there is. Queued envelopes name these, so a name and its input must stay readable. */
export const COMMANDS = { ...singleCommands, "records.saveBatch": saveBatch };

export type CommandName = keyof typeof COMMANDS;
export type CommandInput<Name extends CommandName> =
  (typeof COMMANDS)[Name] extends Command<infer Input> ? Input : never;

export function isQueueable(name: string): name is CommandName {
  return Object.hasOwn(COMMANDS, name) && !COMMANDS[name as CommandName].serverOnly;
}
