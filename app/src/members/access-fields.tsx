import { ROLES, type Role } from "@rollbook/core/records/choices";
import type { ReactNode } from "react";
import { ReferenceField } from "../forms/reference-field";
import type { Form } from "../forms/use-form";
import { CheckField } from "../kit/check-field";
import { ChoiceField } from "../kit/choice-field";
import { t } from "../messages/i18n";

export interface Access {
  role: Role | null | undefined;
  wholeOrganization: boolean | null | undefined;
  projectIds: string[];
  centerIds: string[];
  seesPersonalDetails: boolean | null | undefined;
}

/** A role and its scope. It is called, not rendered, so that the form knows of its fields before it shows a failure. */
export function accessFields(form: Pick<Form<Access>, "field" | "values">): ReactNode {
  const { role, wholeOrganization } = form.values;
  const scoped = role && role !== "admin" && role !== "teacher";
  const placed = scoped && !wholeOrganization;
  return (
    <>
      <ChoiceField
        {...form.field("role", t("fields.role"))}
        choices={ROLES}
        labelOf={(choice) => t(`roles.${choice}`)}
        hint={role ? t(`members.roleHints.${role}`) : undefined}
      />
      {scoped && <CheckField {...form.field("wholeOrganization", t("fields.wholeOrganization"))} />}
      {placed && (
        <ReferenceField
          {...form.field("projectIds", t("fields.projectIds"))}
          optional
          collection="projects"
          create={{}}
        />
      )}
      {(placed || role === "teacher") && (
        <ReferenceField
          {...form.field("centerIds", t("fields.centerIds"))}
          optional
          collection="centers"
          create={{}}
          hint={placed ? t("members.scopeHint") : undefined}
        />
      )}
      {role === "viewer" && <CheckField {...form.field("seesPersonalDetails", t("fields.seesPersonalDetails"))} />}
    </>
  );
}
