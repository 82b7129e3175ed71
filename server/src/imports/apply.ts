import type { Actor } from "@rollbook/core/access/actor";
import { requirePermission } from "@rollbook/core/access/permissions";
import { beneficiaryCode } from "@rollbook/core/beneficiaries/person";
import type { Change, Tables } from "@rollbook/core/commands/tables";
import { writeAudited } from "@rollbook/core/commands/write-audited";
import type { ImportRecord } from "@rollbook/core/imports/api";
import { invalid, Problem } from "@rollbook/core/problems/problem";
import type { EntityName } from "@rollbook/core/records/entities";
import { ENTITY_NAMES } from "@rollbook/core/records/entities";
import { compact, without } from "es-toolkit";
import type { Caller } from "../access/caller";
import { actorIn } from "../access/caller";
import type { SqlTables } from "../commands/sql-tables";
import { withOrganizationLocked } from "../commands/write";
import type { ImportRow } from "../database/database";
import type { Services } from "../services";
import type { Plan } from "./plan";
import type { Reading } from "./reading";
import { planImport } from "./reading";

export function toImportRecord({ id, kind, author, at, summary }: ImportRow): ImportRecord {
  return { id, kind, author, at, ...JSON.parse(summary) };
}

async function giveCodes(tables: Tables, { changes }: Plan): Promise<void> {
  const added = compact((changes.beneficiaries ?? []).map(({ before, after }) => !before && after));
  const first = Number(await tables.takeBeneficiaryNumbers(added.length));
  for (const [index, person] of added.entries()) person.code = beneficiaryCode(first + index);
}

/** Two parts are under way at a time, so that one is prepared while PostgreSQL stores the other. */
async function writeParts(
  tables: SqlTables,
  actor: Actor,
  reading: Reading,
  onProgress: (fraction: number) => void,
): Promise<Plan> {
  const write = async (entities: EntityName[], { changes }: Plan): Promise<void> => {
    for (const entity of entities) await writeAudited(tables, entity, (changes[entity] ?? []) as Change<EntityName>[]);
  };
  const writes: Promise<void>[] = [];
  let stopped: Promise<unknown> | undefined;
  try {
    const plan = await planImport(tables, actor, reading, async (part, fraction) => {
      if (part.withoutConsent > 0 && !reading.options.attestsConsent)
        throw invalid("attestsConsent", "attestation-required");
      await giveCodes(tables, part);
      // New groups are all that a later part can depend on.
      await write(["groups"], part);
      writes.push(write(without(ENTITY_NAMES, "groups"), part));
      stopped = Promise.allSettled(writes.slice(-2));
      await writes.at(-2);
      onProgress(fraction);
    });
    await writes.at(-1);
    return plan;
  } finally {
    // None may still be running when a failure ends the transaction.
    await stopped;
  }
}

/** All accepted rows in one transaction, planned afresh under the lock. */
export function applyImport(
  services: Services,
  caller: Caller,
  id: string,
  reading: Reading,
  onProgress: (fraction: number) => void,
): Promise<ImportRecord> {
  const { roster, options } = reading;
  if (roster.refusal) throw invalid("file", "not-valid", { reason: roster.refusal.message });
  if (roster.questions[0]) throw invalid("answers", "not-valid", { reason: roster.questions[0].message });
  return withOrganizationLocked(services, caller, async ({ sql, tables, organization, now }) => {
    const actor = await actorIn(tables, organization, caller.userId, now);
    requirePermission(actor.member, "imports.browse");
    const earlier = await sql
      .selectFrom("imports")
      .selectAll()
      .where("orgId", "=", caller.orgId)
      .where("id", "=", id)
      .executeTakeFirst();
    if (earlier?.userId === caller.userId) return toImportRecord(earlier);
    if (earlier) throw new Problem("forbidden");

    const plan = await writeParts(tables, actor, reading, onProgress);

    const summary = { counts: plan.counts, attestedConsent: plan.withoutConsent > 0, undone: null };
    const author = actor.member.displayName || actor.member.email;
    const row = {
      ...caller,
      id,
      kind: options.kind,
      author,
      version: organization.version,
      at: new Date(now).toISOString(),
      summary: JSON.stringify(summary),
    };
    await sql.insertInto("imports").values(row).execute();
    await tables.audit([
      {
        entity: "imports",
        entityId: caller.orgId,
        recordId: id,
        action: "create",
        changes: { import: { kind: options.kind, ...plan.counts, attestedConsentFor: plan.withoutConsent } },
      },
    ]);
    return toImportRecord(row);
  });
}
