import type { AnyRow } from "@rollbook/core/records/entities";
import { isIn } from "@rollbook/core/records/filter";
import { uniq } from "es-toolkit";
import { marksByPerson } from "./attendees";
import { compileFilter } from "./compile-filter";
import type { Connection } from "./database";
import { runStatement } from "./statement";

/** Due after marks are stored. */
export async function addAttendees(connection: Connection, orgId: string, marks: AnyRow[]): Promise<void> {
  const sessions = isIn("id", uniq(marks.map(({ sessionId }) => String(sessionId))));
  const target = { engine: connection.engine, orgId, table: "s", relations: "probe" } as const;
  await runStatement(
    connection,
    (bind) => `insert into attendees ("orgId", "activityId", "beneficiaryId")
      select s."orgId", s."activityId", m."beneficiaryId" from sessions s cross join attendance m
      where ${compileFilter(sessions, target, bind)} and m."orgId" = s."orgId" and m."sessionId" = s.id
      on conflict do nothing`,
  );
}

/** Due after marks are removed. */
export async function dropAttendees(connection: Connection, orgId: string, marks: AnyRow[]): Promise<void> {
  const people = isIn("beneficiaryId", uniq(marks.map(({ beneficiaryId }) => String(beneficiaryId))));
  const target = { engine: connection.engine, orgId, table: "attendees", relations: "probe" } as const;
  await runStatement(
    connection,
    (bind) => `delete from attendees where ${compileFilter(people, target, bind)} and (
      select true from ${marksByPerson("m")} and m_t."orgId" = attendees."orgId"
        and m_t."activityId" = attendees."activityId" and m_t."beneficiaryId" = attendees."beneficiaryId" limit 1) is null`,
  );
}
