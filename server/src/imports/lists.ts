import { setImmediate as nextTurn } from "node:timers/promises";
import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { byCode } from "@rollbook/core/beneficiaries/person";
import { customValuesOf } from "@rollbook/core/custom-fields/values";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { Where } from "@rollbook/core/records/filter";
import { all, EVERYTHING, is, isIn } from "@rollbook/core/records/filter";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { ListRow } from "@rollbook/core/rosters/roster";
import { chunk, compact, groupBy, sortBy } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";
import { ROWS_PER_PAGE, readColumns } from "../exports/pages";

type Rows<Kind extends RosterKind> = AsyncGenerator<ListRow<Kind>>;

type Coded = { id: string; code: string | null };

async function namesById(
  reader: ScopedReader,
  entity: "centers" | "groups",
): Promise<Record<string, string | undefined>> {
  return Object.fromEntries((await reader.find(entity, EVERYTHING)).map(({ id, name }) => [id, name]));
}

/** Those whom the reader could also import again: people who are in their scope by name alone are left out. */
async function* beneficiaryRows(reader: ScopedReader): Rows<"beneficiaries"> {
  const { scope, today, member } = reader.actor;
  const inScope = all(is("deleted", false), scope.beneficiaries.writable) as Where<"beneficiaries">;
  const listed = await readColumns<Coded>(reader.from("beneficiaries", inScope), ["id", "code"]);
  const [centers, groups] = [await namesById(reader, "centers"), await namesById(reader, "groups")];
  const isOwn = (centerId: string): boolean => seesWholeOrganization(member) || member.centerIds.includes(centerId);
  for (const ids of chunk(
    listed.sort(byCode).map(({ id }) => id),
    ROWS_PER_PAGE,
  )) {
    const people = await reader.find("beneficiaries", isIn("id", ids));
    const current = await reader.find("enrollments", all(isIn("beneficiaryId", ids), currentOn(today)));
    const enrollments = groupBy(current, (row) => row.beneficiaryId);
    for (const person of people.sort(byCode)) {
      const own = sortBy(enrollments[person.id] ?? [], ["startDate"]);
      const centerName = person.centerId && isOwn(person.centerId) ? centers[person.centerId] : undefined;
      yield {
        ...person,
        centerName,
        groupNames: compact(own.map(({ groupId }) => groups[groupId])),
        startDate: own[0]?.startDate,
        custom: customValuesOf(person),
      } as ListRow<"beneficiaries">;
    }
    await nextTurn();
  }
}

async function* staffRows(reader: ScopedReader): Rows<"staff"> {
  const staff = await reader.find("staff", reader.actor.scope.staff.writable as Where<"staff">);
  const links = groupBy(await reader.find("staffCenters", EVERYTHING), ({ staffId }) => staffId);
  const centers = await namesById(reader, "centers");
  yield* sortBy(staff, ["fullName"]).map(
    (person) =>
      ({
        ...person,
        centerNames: compact((links[person.id] ?? []).map(({ centerId }) => centers[centerId])),
      }) as ListRow<"staff">,
  );
}

export function listRows(reader: ScopedReader, kind: RosterKind): Rows<RosterKind> {
  return kind === "staff" ? staffRows(reader) : beneficiaryRows(reader);
}
