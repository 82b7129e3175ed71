import { sortBy, uniq, uniqBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { activityRules } from "../activities/commands";
import { addDays } from "../calendar/days";
import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { endEnrollments, enrollAll } from "../enrollments/moves";
import { currentOn } from "../enrollments/periods";
import { invalid } from "../problems/problem";
import { ENTITIES } from "../records/entities";
import { day, flag, id as idKind, optional, reference, withInitial } from "../records/field";
import { all, is, related } from "../records/filter";
import { parseFields } from "../records/parse-fields";
import type { FormInput } from "../records/record-commands";
import { formInput } from "../records/record-commands";
import { saveRecord } from "../records/save-record";
import { groupRules } from "./commands";

export const COPY_FORM = {
  copyId: idKind,
  name: ENTITIES.groups.name,
  startDate: day,
  /** The new term's program, which gets the group's activities. */
  programId: optional(reference("programs")),
  withPeople: withInitial(true, flag),
  endsOld: withInitial(true, flag),
};

async function copyActivities(
  transaction: Transaction,
  fromId: string,
  groupId: string,
  programId: string,
): Promise<void> {
  const activities = await transaction.find("activities", all(is("groupId", fromId), is("archived", false)));
  for (const activity of uniqBy(sortBy(activities, ["id"]), ({ name }) => name)) {
    const values = { ...pick(activity, ["name", "type", "facilitatorStaffId"]), programId, groupId };
    await saveRecord(transaction, activityRules, { id: transaction.idFor(`activity ${activity.id}`), values });
  }
}

/** Makes a group's next term: a new group with the same teachers, and if wanted its people and activities. */
export const copyGroup = defineCommand<FormInput>({
  input: formInput,
  permission: "groups.create",
  async effect(transaction, { id, values }) {
    const source = await transaction.target("groups", id);
    const { copyId, name, startDate, programId, withPeople, endsOld } = parseFields(COPY_FORM, values);
    if (await transaction.get("groups", copyId)) throw invalid("copyId", "unknown-reference");
    const program = programId
      ? await transaction.first("programs", transaction.readable("programs", is("id", programId)))
      : undefined;
    if (programId && !program) throw invalid("programId", "unknown-reference");

    const teacherStaffIds = (await transaction.find("groupTeachers", is("groupId", id))).map((link) => link.staffId);
    const kept = { ...pick(source, ["centerId", "departmentId", "capacity"]), teacherStaffIds };
    await saveRecord(transaction, groupRules, {
      id: copyId,
      values: { ...kept, name, projectId: program?.projectId ?? source.projectId },
    });
    if (program) await copyActivities(transaction, id, copyId, program.id);

    const lastDay = addDays(startDate, -1);
    const listed = related("beneficiaryId", "beneficiaries", "id", is("deleted", false));
    const current = await transaction.find("enrollments", all(is("groupId", id), currentOn(lastDay), listed));
    if (withPeople) await enrollAll(transaction, uniq(current.map((row) => row.beneficiaryId)), copyId, startDate);
    if (endsOld)
      await endEnrollments(
        transaction,
        current.filter((row) => row.startDate <= startDate && (!row.endDate || row.endDate > lastDay)),
        lastDay,
        null,
      );
  },
});
