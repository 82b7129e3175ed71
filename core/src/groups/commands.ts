import { checkCenterIsLinked } from "../projects/center-links";
import { joinedId, type Row } from "../records/entities";
import { is } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import { changedFields, type RecordRules } from "../records/rules";
import { setJoins } from "../records/set-joins";

export function teacherLink(
  { id: groupId, projectId, centerId }: Row<"groups">,
  staffId: string,
): Row<"groupTeachers"> {
  return { id: joinedId(groupId, staffId), version: 0, groupId, staffId, projectId, centerId };
}

export const groupRules: RecordRules<"groups"> = {
  collection: "groups",
  async check(edit) {
    const { transaction, id, draft, errors } = edit;
    for (const field of changedFields(edit, "projectId", "centerId")) {
      const inGroup = is("groupId", id);
      const used =
        (await transaction.exists("enrollments", inGroup)) || (await transaction.exists("activities", inGroup));
      if (used) errors.add(field, "has-history");
    }
    await checkCenterIsLinked(transaction, draft, errors);
    const department = await transaction.get("departments", draft.departmentId);
    if (department && draft.centerId && department.centerId !== draft.centerId)
      errors.add("departmentId", "other-center");
  },
  async afterSave(transaction, group, { links }) {
    const inGroup = is("groupId", group.id);
    for (const link of await transaction.find("groupTeachers", inGroup)) {
      await transaction.update("groupTeachers", link, { projectId: group.projectId, centerId: group.centerId });
    }
    const wanted = links.teacherStaffIds?.map((staffId) => teacherLink(group, staffId));
    if (wanted) await setJoins(transaction, "groupTeachers", inGroup, wanted);
  },
};

export const groupCommands = { "groups.save": saveCommand(groupRules), "groups.delete": deleteCommand(groupRules) };
