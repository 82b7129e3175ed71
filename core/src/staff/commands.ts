import { defineCommand } from "../commands/command";
import { invalid, Problem } from "../problems/problem";
import { joinedId } from "../records/entities";
import { signInName } from "../records/field";
import { is } from "../records/filter";
import { parseFields } from "../records/parse-fields";
import { deleteCommand, saveCommand, saveInput } from "../records/record-commands";
import type { Edit, RecordRules } from "../records/rules";
import { type SaveInput, saveRecord } from "../records/save-record";
import { setJoins } from "../records/set-joins";

/** A link gives an account the staff member's groups, so it must not reach beyond the actor's own. */
async function checkAccountLink({ transaction, id, before, draft, errors }: Edit<"staff">): Promise<void> {
  if (draft.memberId === undefined || draft.memberId === (before?.memberId ?? null)) return;
  const member = await transaction.get("members", draft.memberId);
  if (draft.memberId && !member) return errors.add("memberId", "unknown-reference");
  if (member && (await transaction.exists("staff", is("memberId", member.id)))) errors.add("memberId", "staff-linked");
  if (transaction.can("members.update")) return;

  const worksElsewhere =
    (await transaction.existsBeyondScope("staffCenters", is("staffId", id))) ||
    (await transaction.existsBeyondScope("groupTeachers", is("staffId", id))) ||
    (await transaction.existsBeyondScope("activities", is("facilitatorStaffId", id)));
  if (worksElsewhere || (member && member.role !== "teacher")) throw new Problem("forbidden");
}

export const staffRules: RecordRules<"staff"> = {
  collection: "staff",
  async suggest({ transaction, before, links }) {
    const { role, centerIds } = transaction.actor.member;
    if (!before && !links.centerIds?.length && role === "coordinator") links.centerIds = centerIds.slice(0, 1);
  },
  check: checkAccountLink,
  async afterSave(transaction, { id: staffId }, { links }) {
    const wanted = links.centerIds?.map((centerId) => ({
      id: joinedId(staffId, centerId),
      version: 0,
      staffId,
      centerId,
    }));
    if (wanted) await setJoins(transaction, "staffCenters", is("staffId", staffId), wanted);
  },
};

export const ACCOUNT_FORM = { email: signInName };

/** Links by sign-in name, because a Coordinator cannot list members. */
const linkAccount = defineCommand<SaveInput>({
  input: saveInput,
  permission: "staff.update",
  serverOnly: true,
  async effect(transaction, { id, values }) {
    await transaction.target("staff", id);
    const { email } = parseFields(ACCOUNT_FORM, values);
    const member = await transaction.first("members", is("email", email));
    if (!member || (member.role !== "teacher" && !transaction.can("members.update")))
      throw invalid("email", "no-such-account");
    await saveRecord(transaction, staffRules, { id, values: { memberId: member.id }, updateOnly: true });
  },
});

export const staffCommands = {
  "staff.save": saveCommand(staffRules),
  "staff.delete": deleteCommand(staffRules),
  "staff.linkAccount": linkAccount,
};
