import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { customValuesOf } from "@rollbook/core/custom-fields/values";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { Where } from "@rollbook/core/records/filter";
import { all, EVERYTHING, is } from "@rollbook/core/records/filter";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { ListRow } from "@rollbook/core/rosters/roster";
import { compact, groupBy, sortBy } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";

type Rows<Kind extends RosterKind> = Promise<ListRow<Kind>[]>;

async function namesById(
  reader: ScopedReader,
  entity: "centers" | "groups",
): Promise<Record<string, string | undefined>> {
  return Object.fromEntries((await reader.find(entity, EVERYTHING)).map(({ id, name }) => [id, name]));
}

/** Those whom the reader could also import again: people who are in their scope by name alone are left out. */
async function beneficiaryRows(reader: ScopedReader): Rows<"beneficiaries"> {
  const { scope, today, member } = reader.actor;
  const people = await reader.find(
    "beneficiaries",
    all(is("deleted", false), scope.beneficiaries.writable) as Where<"beneficiaries">,
  );
  const enrollments = groupBy(await reader.find("enrollments", currentOn(today)), (row) => row.beneficiaryId);
  const [centers, groups] = [await namesById(reader, "centers"), await namesById(reader, "groups")];
  const isOwn = (centerId: string): boolean => seesWholeOrganization(member) || member.centerIds.includes(centerId);
  return sortBy(people, [({ code }) => code?.length, "code"]).map((person) => {
    const own = sortBy(enrollments[person.id] ?? [], ["startDate"]);
    const centerName = person.centerId && isOwn(person.centerId) ? centers[person.centerId] : undefined;
    return {
      ...person,
      centerName,
      groupNames: compact(own.map(({ groupId }) => groups[groupId])),
      startDate: own[0]?.startDate,
      custom: customValuesOf(person),
    } as ListRow<"beneficiaries">;
  });
}

async function staffRows(reader: ScopedReader): Rows<"staff"> {
  const staff = await reader.find("staff", reader.actor.scope.staff.writable as Where<"staff">);
  const links = groupBy(await reader.find("staffCenters", EVERYTHING), ({ staffId }) => staffId);
  const centers = await namesById(reader, "centers");
  return sortBy(staff, ["fullName"]).map(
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
