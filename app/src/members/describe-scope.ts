import { seesWholeOrganization } from "@rollbook/core/access/reach";
import type { Member } from "@rollbook/core/records/entities";
import { is, related } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { namesOf } from "../data/labels";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";

function taughtGroupIds(store: DataStore, memberId: string): string[] {
  return store
    .list("groupTeachers", related("staffId", "staff", "id", is("memberId", memberId)))
    .map((link) => link.groupId);
}

export function describeScope(store: DataStore, member: Member): string {
  if (seesWholeOrganization(member)) return t("fields.wholeOrganization");
  const places = joinParts(namesOf(store, "projects", member.projectIds), namesOf(store, "centers", member.centerIds));
  return (
    (member.role === "teacher" ? namesOf(store, "groups", taughtGroupIds(store, member.id)) : places) ||
    t("members.nothing")
  );
}
