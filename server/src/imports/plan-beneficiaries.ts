import { seesWholeOrganization } from "@rollbook/core/access/reach";
import type { Day } from "@rollbook/core/calendar/days";
import { customValuesOf, storeCustomValues } from "@rollbook/core/custom-fields/values";
import { FieldErrors } from "@rollbook/core/problems/problem";
import type { Row } from "@rollbook/core/records/entities";
import { ENTITIES } from "@rollbook/core/records/entities";
import { EVERYTHING, isIn } from "@rollbook/core/records/filter";
import { fillOmitted } from "@rollbook/core/records/parse-fields";
import type { RosterBeneficiary } from "@rollbook/core/rosters/roster";
import { groupBy, isEqual, keyBy, uniqBy } from "es-toolkit";
import { orderedIds } from "../database/ordered-ids";
import { KnownPeople } from "./known-people";
import { valuesOf } from "./person-values";
import { Places } from "./places";
import type { Planning, PlanRow } from "./plan";
import { findWritable, Plan, RowFault } from "./plan";

type Person = Row<"beneficiaries">;

/** New people have no code yet. An import adds enrollments, and never ends one. */
export async function planBeneficiaries(planning: Planning): Promise<Plan> {
  const { source, actor, roster, options, duplicateRows } = planning;
  const plan = new Plan();
  const newId = orderedIds();
  const [places, known] = [await Places.load(planning, plan), await KnownPeople.load(planning)];
  const definitions = await source.find("customFields", EVERYTHING);
  const groupsById = keyBy(places.groups, ({ id }) => id);
  let enrollments: Record<string, Row<"enrollments">[]> = {};
  const hasNameParts = roster.columns.some(({ field }) => field === "firstName" || field === "lastName");
  const at = new Date(actor.now).toISOString();
  const defaults = fillOmitted(
    ENTITIES.beneficiaries,
    { consent: true, consentBy: String(actor.member.userId), consentAt: at },
    new FieldErrors(),
  );
  const blank = { ...defaults, id: "", version: 0 } as Person;

  function groupsToJoin(
    read: RosterBeneficiary,
    before: Person | undefined,
    centerId: string | null | undefined,
    startDate: Day,
  ): Row<"groups">[] {
    const own = enrollments[before?.id ?? ""] ?? [];
    const present = own
      .filter(({ endDate }) => !endDate || endDate >= actor.today)
      .map(({ groupId }) => places.keyOf(groupsById[groupId]?.name ?? ""));
    const names = uniqBy(read.groupNames ?? [], (name) => places.keyOf(name)).filter(
      (name) => !present.includes(places.keyOf(name)),
    );
    const groups = names.map((name) => places.group(name, centerId));
    if (own.some(({ groupId, endDate }) => groups.some(({ id }) => id === groupId) && String(endDate) >= startDate))
      throw new RowFault("startDate", "enrollment-overlap");
    return groups;
  }

  const planRow: PlanRow<RosterBeneficiary> = (read) => {
    const before = known.claim(read);
    if (!before && duplicateRows.has(read.row)) throw new RowFault(null, "duplicate");
    const startDate = read.startDate ?? options.startDate ?? actor.today;
    const named = read.centerName ? places.centerId(read.centerName, "centerName", [before?.centerId]) : undefined;
    const groups = groupsToJoin(read, before, named ?? before?.centerId ?? places.usualCenterId, startDate);
    const centerId = named ?? (before ? before.centerId : (places.usualCenterId ?? groups[0]?.centerId ?? null));
    if (!before && !centerId && !seesWholeOrganization(actor.member)) throw new RowFault("centerName", "center-needed");

    const custom =
      read.custom && storeCustomValues({ ...(before && customValuesOf(before)), ...read.custom }, definitions);
    // Spreading several objects into one would take most of a long list's time.
    const after = Object.assign({ ...(before ?? blank) }, valuesOf(read, before, hasNameParts), custom, {
      id: before?.id ?? newId(),
      centerId,
    });
    const changed = !before || !isEqual(before, after);
    if (changed) plan.add("beneficiaries", { before, after: Object.assign(after, { updatedAt: at }) });
    for (const group of groups) {
      places.use(group);
      const place = { groupId: group.id, projectId: group.projectId, centerId: group.centerId };
      plan.add("enrollments", {
        after: {
          id: newId(),
          version: 0,
          beneficiaryId: after.id,
          ...place,
          startDate,
          endDate: null,
          endReason: null,
        },
      });
    }
    if (!before && !read.consent) plan.withoutConsent++;
    return before ? (changed || groups.length > 0 ? "updated" : "unchanged") : "added";
  };
  await plan.addRows(planning, async (part: RosterBeneficiary[]) => {
    const theirs = isIn("beneficiaryId", await known.fetch(part));
    enrollments = groupBy(await findWritable(planning, "enrollments", theirs), (row) => row.beneficiaryId);
    return planRow;
  });
  return plan;
}
