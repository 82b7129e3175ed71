import { omit, pick } from "es-toolkit/object";
import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { teacherLink } from "../groups/commands";
import { FieldErrors, invalid, Problem } from "../problems/problem";
import { ENTITIES, type Member } from "../records/entities";
import { optional, reference, referenceList } from "../records/field";
import { all, is, isIn, not } from "../records/filter";
import { asObject, parseChanges, parseFields } from "../records/parse-fields";
import { byId, saveInput } from "../records/record-commands";
import { changedFields, type RecordRules } from "../records/rules";
import { type SaveInput, saveRecord } from "../records/save-record";
import { type } from "../records/schema";
import { staffRules } from "../staff/commands";

/** What an invitation may say about a member's work, besides the member's own fields. */
export const TEACHING_FORM = { staffId: optional(reference("staff")), groupIds: referenceList("groups") };

export const PROFILE_FORM = pick(ENTITIES.members, ["displayName", "phone"]);

async function requireAnotherAdmin(transaction: Transaction, member: Member): Promise<void> {
  if (member.role !== "admin" || member.status !== "active") return;
  const others = all(is("role", "admin"), is("status", "active"), not(is("id", member.id)));
  if (!(await transaction.exists("members", others))) throw new Problem("last-admin");
}

const rules: RecordRules<"members"> = {
  collection: "members",
  async check(edit) {
    const { transaction, id, before, draft, errors } = edit;
    if (changedFields(edit, "email").length > 0) errors.add("email", "has-history");
    if (before && changedFields(edit, "role").length > 0) await requireAnotherAdmin(transaction, before);
    if (draft.email && (await transaction.exists("members", all(is("email", draft.email), not(is("id", id)))))) {
      errors.add("email", "already-member");
    }
    draft.invitedAt ??= transaction.timestamp;
  },
};

/** Creates or picks the member's staff record, and makes it a teacher of the groups. */
async function assignTeaching(transaction: Transaction, member: Member, input: object): Promise<void> {
  const { staffId, groupIds } = parseFields(TEACHING_FORM, input);
  if (!staffId && groupIds.length === 0 && member.role !== "teacher") return;
  const groups = await transaction.find("groups", isIn("id", groupIds));
  const linked = await transaction.first("staff", is("memberId", member.id));
  const picked = await transaction.get("staff", staffId);
  const errors = new FieldErrors();
  if (groups.length < groupIds.length) errors.add("groupIds", "unknown-reference");
  if (staffId && !picked) errors.add("staffId", "unknown-reference");
  if (picked?.memberId && picked.memberId !== member.id) errors.add("staffId", "staff-linked");
  errors.throwIfAny();

  if (linked && picked && linked.id !== picked.id) await transaction.update("staff", linked, { memberId: null });
  const existing = picked ?? linked;
  const id = existing?.id ?? transaction.idFor("staff");
  const centerIds = [...member.centerIds, ...groups.map((group) => group.centerId)];
  const fresh = { fullName: member.displayName || member.email.split("@")[0], jobRole: "Teacher", centerIds };
  await saveRecord(transaction, staffRules, { id, values: { ...(!existing && fresh), memberId: member.id } });
  for (const link of groups.map((group) => teacherLink(group, id))) {
    await transaction.write("groupTeachers", { before: await transaction.get("groupTeachers", link.id), after: link });
  }
}

/** Inviting someone who is still invited, or was revoked, starts their membership afresh. */
async function invite(transaction: Transaction, { id, values }: SaveInput): Promise<void> {
  const teaching = Object.keys(TEACHING_FORM);
  const before = await transaction.get("members", id);
  if (before?.status === "active") throw invalid("email", "already-member");
  // A revoked member's staff record still has its groups, which only naming it again may give back.
  const formerStaff = before?.status === "revoked" && (await transaction.first("staff", is("memberId", id)));
  if (formerStaff) await transaction.update("staff", formerStaff, { memberId: null });
  const noScope = { wholeOrganization: false, projectIds: [], centerIds: [], seesPersonalDetails: false };
  await saveRecord(transaction, rules, { id, values: { ...noScope, ...omit(asObject(values), teaching) } });
  const member = await transaction.target("members", id);
  await transaction.update("members", member, { status: "invited", userId: null, invitedAt: transaction.timestamp });
  await assignTeaching(transaction, member, pick(asObject(values), teaching));
}

export const memberCommands = {
  "members.invite": defineCommand<SaveInput>({
    input: saveInput,
    permission: "members.create",
    serverOnly: true,
    effect: invite,
  }),
  "members.save": defineCommand<SaveInput>({
    input: saveInput,
    permission: "members.update",
    serverOnly: true,
    effect: (transaction, input) => saveRecord(transaction, rules, { ...input, updateOnly: true }),
  }),
  "members.updateProfile": defineCommand<{ values: object }>({
    input: type({ values: "object" }),
    permission: "profile.update",
    serverOnly: true,
    async effect(transaction, { values }) {
      await transaction.update("members", transaction.actor.member, parseChanges(PROFILE_FORM, values));
    },
  }),
  /** A member is revoked, never removed, because audit entries and marks name them. */
  "members.delete": defineCommand<{ id: string }>({
    input: byId,
    permission: "members.delete",
    serverOnly: true,
    async effect(transaction, { id }) {
      const member = await transaction.target("members", id);
      await requireAnotherAdmin(transaction, member);
      await transaction.update("members", member, { status: "revoked" });
    },
  }),
};
