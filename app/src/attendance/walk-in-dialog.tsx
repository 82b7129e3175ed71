import { GENDERS } from "@rollbook/core/records/choices";
import type { RecordInput } from "@rollbook/core/records/collections";
import { all, is, isIn, not } from "@rollbook/core/records/filter";
import { hasAttended } from "@rollbook/core/sessions/session";
import type { DataStore } from "@rollbook/core/store/data-store";
import { keyBy, sortBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { BirthDateField } from "../beneficiaries/birth-date-field";
import { useCan, useStore } from "../data/use-store";
import { DuplicateWarning } from "../duplicates/duplicate-warning";
import { FormDialog } from "../forms/form-dialog";
import { draftKeyOf } from "../forms/kept-drafts";
import { optionsFrom } from "../forms/reference-field";
import { useForm } from "../forms/use-form";
import { CheckField } from "../kit/check-field";
import { ChoiceField } from "../kit/choice-field";
import type { Option } from "../kit/option-dialog";
import { OptionDialog } from "../kit/option-dialog";
import { TextField } from "../kit/text-field";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import type { Session } from "../sessions/queries";

interface Props {
  session: Session;
  listedIds: string[];
  onAdded(personId: string, how: "found" | "registered"): void;
  onClose(): void;
}

function RegisterDialog({ session, onAdded, onClose }: Props): ReactNode {
  const store = useStore();
  const form = useForm<RecordInput<"beneficiaries">>({
    draftKey: draftKeyOf(store, "walkIn", session.id),
    defaults: () => ({ gender: "unstated" }),
  });
  const save = async (): Promise<void> => {
    const id = newId();
    await store.run("attendance.registerWalkIn", { id, sessionId: session.id, values: form.values });
    onAdded(id, "registered");
  };
  const takeExisting = (id: string): void => {
    form.reset();
    onAdded(id, "found");
    onClose();
  };
  return (
    <FormDialog
      title={t("walkIns.register")}
      form={form}
      submitLabel={t("walkIns.registerAndMark")}
      save={save}
      onClose={onClose}
    >
      <TextField {...form.field("firstName", t("fields.firstName"))} kind="name" />
      <TextField {...form.field("lastName", t("fields.lastName"))} optional kind="name" />
      <CheckField {...form.field("consent", t("beneficiaries.consent"))} />
      <ChoiceField
        {...form.field("gender", t("fields.gender"))}
        choices={GENDERS}
        labelOf={(gender) => t(`beneficiaries.genders.${gender}`)}
      />
      <BirthDateField {...form.field("birthDate", t("fields.birthDate"))} />
      <DuplicateWarning
        values={form.values}
        actionFor={(id) => ({ label: t("duplicates.same"), onPress: () => takeExisting(id) })}
      />
    </FormDialog>
  );
}

/** Those who are on the sheet already stay in the list, so that nobody is registered twice for not being found. */
function candidatesFor(
  store: DataStore,
  { id: sessionId, activityId, groupId }: Session,
  listedIds: string[],
): Option[] {
  const others = groupId
    ? []
    : store.list("sessions", all(is("activityId", activityId), is("status", "held"), not(is("id", sessionId))));
  const marks = store
    .list(
      "attendance",
      isIn(
        "sessionId",
        others.map(({ id }) => id),
      ),
    )
    .filter(({ status }) => hasAttended(status));
  const served = keyBy(sortBy(marks, ["startsAt"]), (mark) => mark.beneficiaryId);
  const listed = new Set(listedIds);
  return optionsFrom(store, "beneficiaries").map((option) => {
    const earlier = served[option.id];
    const warning = listed.has(option.id)
      ? t("walkIns.listed")
      : earlier && t("walkIns.servedOn", { date: formatDay(earlier.startsAt.slice(0, 10)) });
    return warning ? { ...option, detail: joinParts(option.detail, warning) } : option;
  });
}

export function WalkInDialog(props: Props): ReactNode {
  const { session, listedIds, onAdded, onClose } = props;
  const store = useStore();
  const [registering, setRegistering] = useState(false);
  const [options] = useState(() => candidatesFor(store, session, listedIds));
  const mayRegister = useCan()("beneficiaries.registerWalkIn");
  if (registering) return <RegisterDialog {...props} />;
  return (
    <OptionDialog
      title={t("walkIns.add")}
      options={options}
      chosenIds={[]}
      onChoose={(id) => onAdded(id, "found")}
      onClose={onClose}
      create={
        mayRegister ? { icon: "add", label: t("walkIns.register"), onPress: () => setRegistering(true) } : undefined
      }
    />
  );
}
