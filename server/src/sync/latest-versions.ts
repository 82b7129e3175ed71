import type { EntityName } from "@rollbook/core/records/entities";
import { PULLED_ENTITIES } from "@rollbook/core/sync/protocol";
import type { Connection } from "../database/database";
import { type Bind, runStatement } from "../database/statement";

export type LatestVersions = Partial<Record<EntityName, number | null>>;

/** When each entity last changed. This one statement spares a pull the queries of all that have not. */
export async function findLatestVersions(connection: Connection, orgId: string): Promise<LatestVersions> {
  const latestOf = (entity: EntityName, bind: Bind): string =>
    `(select max(version) from "${entity}" where "orgId" = ${bind(orgId)}) as "${entity}"`;
  const [latest] = await runStatement(
    connection,
    (bind) => `select ${PULLED_ENTITIES.map((entity) => latestOf(entity, bind)).join(", ")}`,
  );
  return latest as LatestVersions;
}
