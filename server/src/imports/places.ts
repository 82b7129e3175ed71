import { randomUUID } from "node:crypto";
import { seesWholeOrganization } from "@rollbook/core/access/reach";
import type { ImportOptions } from "@rollbook/core/imports/options";
import { invalid } from "@rollbook/core/problems/problem";
import type { Row } from "@rollbook/core/records/entities";
import type { Where } from "@rollbook/core/records/filter";
import { all, is } from "@rollbook/core/records/filter";
import { foldForSearch } from "@rollbook/core/records/search";
import type { RosterField } from "@rollbook/core/rosters/fields";
import { memoize } from "es-toolkit";
import type { Plan, Planning } from "./plan";
import { findWritable, RowFault } from "./plan";

type Group = Row<"groups">;

/** Finds centers and groups by the names in a spreadsheet, within the importer's scope. */
export class Places {
  /** Names compare as they do in a search. A file repeats the same few, so each is folded once. */
  readonly keyOf = memoize((name: string): string => foldForSearch(name).replace(/\s+/g, " ").trim());
  private readonly centersByName: Map<string, Row<"centers">[]> = new Map();
  private readonly groupsByName: Map<string, Group[]> = new Map();

  static async load(planning: Planning, plan: Plan): Promise<Places> {
    const { source, actor, options } = planning;
    const { member, scope } = actor;
    const centers = await source.find("centers", scope.centers.rows as Where<"centers">);
    const own = centers.filter(({ id }) => seesWholeOrganization(member) || member.centerIds.includes(id));
    if (options.centerId && !own.some(({ id }) => id === options.centerId))
      throw invalid("centerId", "unknown-reference");
    const links = await source.find(
      "projectCenters",
      all(is("projectId", options.newGroupsProjectId ?? null), scope.projectCenters.rows) as Where<"projectCenters">,
    );
    const linked = new Set(
      links.map(({ centerId }) => centerId).filter((id) => own.some((center) => center.id === id)),
    );
    const usual = options.centerId ?? (own.length === 1 ? own[0]?.id : undefined);
    return new Places(plan, options, own, await findWritable(planning, "groups"), linked, usual);
  }

  private constructor(
    private readonly plan: Plan,
    private readonly options: ImportOptions,
    centers: Row<"centers">[],
    readonly groups: Group[],
    private readonly linkedCenterIds: Set<string>,
    /** The center of a new person whose row names none. */
    readonly usualCenterId: string | undefined,
  ) {
    for (const center of centers) this.file(this.centersByName, center);
    for (const group of groups) if (!group.archived) this.file(this.groupsByName, group);
  }

  /** Of namesakes, `presentIds` picks the one that the person has already. */
  centerId(name: string, field: RosterField, presentIds: (string | null | undefined)[] = []): string {
    const named = this.centersByName.get(this.keyOf(name)) ?? [];
    const present = named.find(({ id }) => presentIds.includes(id));
    const [center, another] = present
      ? [present]
      : named.length > 1
        ? named.filter(({ archived }) => !archived)
        : named;
    if (!center || another) throw new RowFault(field, named.length > 0 ? "ambiguous-center" : "unknown-center");
    return center.id;
  }

  /** A group that does not exist yet comes with version -1, and is created by `use`. */
  group(name: string, centerId: string | null | undefined): Group {
    const named = (this.groupsByName.get(this.keyOf(name)) ?? []).filter(
      (group) => !centerId || group.centerId === centerId,
    );
    const { newGroupsProjectId: projectId } = this.options;
    const [group, another] =
      named.length > 1 && projectId ? named.filter((each) => each.projectId === projectId) : named;
    if (group && !another) return group;
    if (named.length > 0) throw new RowFault("groupNames", "ambiguous-group");
    this.plan.unknownGroups.add(name);
    if (!projectId) throw new RowFault("groupNames", "unknown-group");
    if (!centerId) throw new RowFault("centerName", "center-needed");
    if (!this.linkedCenterIds.has(centerId)) throw new RowFault("groupNames", "center-not-linked");
    return {
      id: randomUUID(),
      version: -1,
      name,
      projectId,
      centerId,
      departmentId: null,
      capacity: null,
      archived: false,
    };
  }

  use(group: Group): void {
    if (group.version >= 0) return;
    group.version = 0;
    this.file(this.groupsByName, group);
    this.plan.add("groups", { after: group });
    this.plan.counts.newGroups++;
  }

  private file<Named extends { name: string }>(byName: Map<string, Named[]>, row: Named): void {
    const key = this.keyOf(row.name);
    byName.set(key, [...(byName.get(key) ?? []), row]);
  }
}
