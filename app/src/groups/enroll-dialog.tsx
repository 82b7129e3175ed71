import { xor } from "es-toolkit/array";
import { type ReactNode, useMemo, useState } from "react";
import { v4 as newId } from "uuid";
import { useOnline } from "../data/use-online";
import { useStore, useToday } from "../data/use-store";
import { FormDialog } from "../forms/form-dialog";
import { optionsFrom } from "../forms/reference-field";
import { useForm } from "../forms/use-form";
import { CalendarField } from "../kit/calendar-field";
import { OptionDialog } from "../kit/option-dialog";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useRecordActions } from "../records/use-record-actions";

interface Props {
  groupId: string;
  onClose(): void;
}

function ByCodeDialog({ groupId, onClose }: Props): ReactNode {
  const online = useOnline();
  const store = useStore();
  const form = useForm<{ code?: string | null; name?: string | null }>({ defaults: () => ({}) });
  const save = async (): Promise<void> => {
    // The group itself may still be waiting to be sent.
    await store.sync();
    await online.enrollByCode(groupId, form.values);
    await store.sync();
  };
  return (
    <FormDialog
      title={t("groups.byCode")}
      form={form}
      submitLabel={t("groups.enrollOne")}
      save={save}
      onClose={onClose}
    >
      <Text ink="muted">{t("groups.byCodeHint")}</Text>
      <TextField {...form.field("code", t("fields.code"))} kind="code" />
      <TextField {...form.field("name", t("fields.fullName"))} kind="name" />
    </FormDialog>
  );
}

/** For someone who is not on the list, a role that may register people does that; a Project manager asks by code. */
export function EnrollDialog({ groupId, enrolledIds, onClose }: Props & { enrolledIds: string[] }): ReactNode {
  const store = useStore();
  const register = useRecordActions().create("beneficiaries", { groupId });
  const [byCode, setByCode] = useState(false);
  const [chosen, setChosen] = useState<string[]>([]);
  const [startDate, setStartDate] = useState<string | null | undefined>(useToday());
  const [enrolledAtFirst] = useState(enrolledIds);
  const options = useMemo(
    () => optionsFrom(store, "beneficiaries").filter(({ id }) => !enrolledAtFirst.includes(id)),
    [store, enrolledAtFirst],
  );
  if (byCode) return <ByCodeDialog groupId={groupId} onClose={onClose} />;
  const closeAndRegister = (): void => {
    onClose();
    register?.onPress();
  };
  const enroll = async (): Promise<void> => {
    const writes = chosen.map((beneficiaryId) => ({ id: newId(), values: { beneficiaryId, groupId, startDate } }));
    if (writes.length === 0 || (await attempt(store.saveBatch("enrollments", writes), t("common.saved")))) onClose();
  };
  return (
    <OptionDialog
      title={t("groups.enroll")}
      options={options}
      chosenIds={chosen}
      onChoose={(id) => setChosen(xor(chosen, [id]))}
      onClose={onClose}
      finish={{
        label: chosen.length > 0 ? t("groups.enrollChosen", { count: chosen.length }) : t("common.done"),
        onPress: enroll,
      }}
      create={
        register
          ? { ...register, onPress: closeAndRegister }
          : { icon: "search", label: t("groups.byCode"), onPress: () => setByCode(true) }
      }
    >
      <CalendarField mode="date" label={t("groups.enrollFrom")} value={startDate} onChange={setStartDate} />
    </OptionDialog>
  );
}
