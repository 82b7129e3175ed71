import type { Visible } from "@rollbook/core/records/entities";
import { all, any, is, isIn, related } from "@rollbook/core/records/filter";
import type { StaffMark, StaffSheetInput } from "@rollbook/core/staff/attendance";
import type { DataStore } from "@rollbook/core/store/data-store";
import { staffSheetId } from "@rollbook/core/sync/targets";
import type { ReactNode } from "react";
import { listByName } from "../data/labels";
import { useQuery, useStore } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { draftKeyOf } from "../forms/kept-drafts";
import { useForm } from "../forms/use-form";
import { RowsCard } from "../kit/card";
import { EmptyState } from "../kit/empty-state";
import { t } from "../messages/i18n";
import { showDone } from "../messages/outcomes";
import { useRecordActions } from "../records/use-record-actions";
import { AttentionBanner } from "../sync/attention-banner";
import { PendingBadge } from "../sync/pending-badge";
import { runOrResend, useRefused } from "../sync/use-refused";
import { MARK_FIELDS, StaffLine } from "./staff-line";

interface Line {
  person: Visible<"staff">;
  stored: Visible<"staffAttendance"> | undefined;
}

/** The center's active staff, and anyone else who is marked there on that day. */
function staffLines(store: DataStore, centerId: string, date: string): Line[] {
  const marks = store.list("staffAttendance", all(is("date", date), is("centerId", centerId)));
  const working = all(is("active", true), related("id", "staffCenters", "staffId", is("centerId", centerId)));
  const people = listByName(
    store,
    "staff",
    any(
      working,
      isIn(
        "id",
        marks.map((mark) => mark.staffId),
      ),
    ),
  );
  return people.map((person) => ({ person, stored: marks.find((mark) => mark.staffId === person.id) }));
}

interface Props {
  centerId: string;
  date: string;
  /** Shown instead of the staff while the day cannot be marked. */
  obstacle: ReactNode;
  /** The controls that choose the center and the day. */
  children: ReactNode;
}

export function StaffSheet({ centerId, date, obstacle, children }: Props): ReactNode {
  const store = useStore();
  const actions = useRecordActions();
  const allLines = useQuery(staffLines, centerId, date);
  const lines = obstacle ? [] : allLines;
  const refused = useRefused<StaffSheetInput>((input) => input.centerId === centerId && input.date === date);
  const refusedValues = (refused?.input.records as StaffMark[] | undefined)?.flatMap(({ staffId, ...mark }) =>
    Object.entries(mark).map(([name, value]) => [`${staffId}.${name}`, value]),
  );
  // Values are keyed by person and field, as in "<staff id>.checkIn".
  const form = useForm<Record<string, string | null | undefined>>({
    draftKey: draftKeyOf(store, "staffAttendance", centerId, date),
    defaults: () =>
      Object.fromEntries(
        lines.flatMap(({ person, stored }) => MARK_FIELDS.map((name) => [`${person.id}.${name}`, stored?.[name]])),
      ),
    startingEdits: refusedValues && Object.fromEntries(refusedValues),
    // The command names a row by its place in what was sent.
    fieldOf: (path) => path.replace(/^records\.(\d+)/, (_, row: string) => records[Number(row)]?.staffId ?? ""),
  });
  const records: StaffMark[] = lines.flatMap(({ person }) => {
    const edited = MARK_FIELDS.filter((name) => `${person.id}.${name}` in form.edits);
    return edited.length === 0
      ? []
      : {
          staffId: person.id,
          ...Object.fromEntries(edited.map((name) => [name, form.values[`${person.id}.${name}`]])),
        };
  });
  const unmarked = lines.filter(({ person }) => !form.values[`${person.id}.status`]);
  const markRest = (): void =>
    form.set(Object.fromEntries(unmarked.map(({ person }) => [`${person.id}.status`, "present"])));
  const save = async (): Promise<void> => {
    const send = (): Promise<void> =>
      runOrResend(store, { name: "staffAttendance.save", input: { centerId, date, records } }, refused);
    if (records.length > 0 && (await form.submit(send))) showDone(t("attendance.saved"));
  };

  return (
    <FormPage
      title={t("staffAttendance.title")}
      form={form}
      submit={{ label: t("common.save"), onPress: save }}
      alternative={unmarked.length > 0 ? { label: t("staffAttendance.restPresent"), onPress: markRest } : undefined}
      idle={records.length === 0}
      broad
    >
      {children}
      {!refused && <AttentionBanner about={staffSheetId(centerId, date)} />}
      {obstacle}
      {!obstacle && lines.length === 0 && (
        <EmptyState icon="staff" title={t("staffAttendance.nobody")} action={actions.create("staff", { centerId })} />
      )}
      <PendingBadge id={staffSheetId(centerId, date)} />
      {lines.length > 0 && (
        <RowsCard>
          {lines.map(({ person }) => (
            <StaffLine
              key={person.id}
              name={person.fullName}
              field={(name, label) => form.field(`${person.id}.${name}`, label)}
            />
          ))}
        </RowsCard>
      )}
    </FormPage>
  );
}
