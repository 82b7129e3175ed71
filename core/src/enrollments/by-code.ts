import { seesWholeOrganization } from "../access/reach";
import { fullName } from "../beneficiaries/person";
import { defineCommand } from "../commands/command";
import { invalid } from "../problems/problem";
import { text } from "../records/field";
import { all, any, EVERYTHING, is, isIn, related } from "../records/filter";
import { parseFields } from "../records/parse-fields";
import type { FormInput } from "../records/record-commands";
import { formInput } from "../records/record-commands";
import { foldForSearch } from "../records/search";
import { enrollFromToday } from "./commands";
import { currentOn } from "./periods";

export const BY_CODE_FORM = { code: text(12), name: text(170) };

function words(name: string): string {
  return foldForSearch(name).split(/\s+/).sort().join(" ");
}

/**
 * Enrolls someone at a linked center whom the member cannot see yet. It takes their code and their whole
 * name together, and gives one answer for every miss, so it cannot be used to browse.
 */
export const enrollByCode = defineCommand<FormInput>({
  input: formInput,
  permission: "enrollments.create",
  serverOnly: true,
  async effect(transaction, { id, values }) {
    const { member, reach, today } = transaction.actor;
    const group = await transaction.target("groups", id);
    const { code, name } = parseFields(BY_CODE_FORM, values);
    const atCenter = isIn("centerId", member.role === "project_manager" ? reach.centerIds : member.centerIds);
    const nearby = seesWholeOrganization(member)
      ? EVERYTHING
      : any(atCenter, related("id", "enrollments", "beneficiaryId", all(atCenter, currentOn(today))));
    const coded = await transaction.first("beneficiaries", is("code", code.toUpperCase()));
    const person = await transaction.first(
      "beneficiaries",
      all(is("id", coded?.mergedInto ?? coded?.id ?? null), is("deleted", false), nearby),
    );
    if (!person || words(fullName(person)) !== words(name)) throw invalid("code", "no-such-person");
    const enrolled = all(is("beneficiaryId", person.id), is("groupId", group.id), currentOn(today));
    if (await transaction.exists("enrollments", enrolled)) throw invalid("code", "enrollment-overlap");
    await enrollFromToday(transaction, person.id, group);
  },
});
