import { pick } from "es-toolkit/object";
import { beneficiaryRules } from "../beneficiaries/commands";
import { defineCommand } from "../commands/command";
import { FieldErrors, Problem } from "../problems/problem";
import type { Row } from "../records/entities";
import { ENTITIES } from "../records/entities";
import { idSchema } from "../records/field";
import { fillOmitted, parseGiven } from "../records/parse-fields";
import { type } from "../records/schema";
import { saveSheet } from "./commands";

export const WALK_IN_FORM = pick(ENTITIES.beneficiaries, ["firstName", "lastName", "gender", "birthDate", "consent"]);

export interface WalkInInput {
  id: string;
  sessionId: string;
  values: object;
}

/**
 * Registers someone at a session's center and marks them present, in one step: it is the mark
 * that brings them into a Teacher's scope.
 */
export const registerWalkIn = defineCommand<WalkInInput>({
  input: type({ id: idSchema, sessionId: idSchema, values: "object" }),
  permission: "beneficiaries.registerWalkIn",
  async effect(transaction, { id, sessionId, values }) {
    const { centerId } = await transaction.target("sessions", sessionId);
    if (await transaction.get("beneficiaries", id)) throw new Problem("forbidden");
    const errors = new FieldErrors();
    const given = fillOmitted(WALK_IN_FORM, parseGiven(WALK_IN_FORM, values, errors), errors);
    const draft = { id, version: 0, ...fillOmitted(ENTITIES.beneficiaries, { ...given, centerId }, errors) };
    await beneficiaryRules.check?.({ transaction, id, before: undefined, draft, links: {}, errors });
    errors.throwIfAny();
    await transaction.write("beneficiaries", { after: draft as Row<"beneficiaries"> });
    await saveSheet(transaction, { sessionId, records: [{ beneficiaryId: id, status: "present" }] }, [id]);
  },
});
