import { laterOf, parseDay } from "@rollbook/core/calendar/days";
import type { RecordInput } from "@rollbook/core/records/collections";
import type { Visible } from "@rollbook/core/records/entities";
import { EVERYTHING, is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { pick } from "es-toolkit/object";
import { DateTime } from "luxon";
import type { ReactNode } from "react";
import { detailOf, isArchived } from "../data/labels";
import { useCan, useStore, useToday } from "../data/use-store";
import { PeriodFields } from "../forms/period-fields";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import type { FormWrite } from "../forms/use-record-form";
import { useRecordForm } from "../forms/use-record-form";
import { Banner } from "../kit/banner";
import { CalendarField } from "../kit/calendar-field";
import { CheckField } from "../kit/check-field";
import { ChoiceField } from "../kit/choice-field";
import { dayOf } from "../kit/day-stepper";
import type { FieldProps } from "../kit/field-frame";
import { TextField } from "../kit/text-field";
import { formatPeriod } from "../messages/format";
import { t } from "../messages/i18n";
import type { FormParams } from "../navigation/routes";
import { useNavigator, useParams } from "../navigation/routes";
import { CancelButton } from "./cancellation";
import { DeleteFollowingButton } from "./delete-following-button";
import { SessionPreview } from "./session-preview";
import { WeekdaysField } from "./weekdays-field";

interface Repeating {
  repeats: boolean | null;
  weekdays: number[] | null;
  untilDate: string | null;
  applyTo: "one" | "following" | null;
}

export type SessionValues = RecordInput<"sessions"> & Partial<Repeating>;

function anHourAfter(time: string): string | null {
  const end = DateTime.fromISO(time, { zone: "utc" }).plus({ hours: 1 }).toISOTime()?.slice(0, 5) ?? null;
  return end && end < time ? "23:59" : end;
}

function programOf(store: DataStore, activityId: string | null | undefined): Visible<"programs"> | undefined {
  return store.get("programs", store.get("activities", activityId)?.programId);
}

function toWrite(
  { applyTo, repeats, weekdays, untilDate, ...values }: SessionValues,
  id: string | undefined,
): FormWrite {
  const timing = pick(values, ["date", "startTime", "endTime", "location"]);
  if (id && applyTo === "following") return { name: "sessions.changeFollowing", input: { id, values: timing } };
  if (!repeats || !values.activityId) return { values };
  return { name: "activities.addSeries", input: { id: values.activityId, values: { ...timing, weekdays, untilDate } } };
}

export function SessionForm(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const today = useToday();
  const { groupId } = useParams<FormParams>();
  const ofGroup = groupId ? is("groupId", groupId) : EVERYTHING;
  const form = useRecordForm<"sessions", Partial<Repeating>>(
    "sessions",
    (params, edits) => {
      const activityId = edits.activityId ?? params.activityId ?? onlyId(store, "activities", ofGroup);
      const program = programOf(store, activityId);
      const date = params.date ?? laterOf(today, program?.startDate ?? today);
      return {
        activityId,
        date,
        startTime: "09:00",
        endTime: anHourAfter(edits.startTime ?? "09:00"),
        // A refused series that is being corrected brings its days.
        repeats: !!edits.weekdays,
        weekdays: [parseDay(dayOf(edits.date ?? date, today)).weekday],
        untilDate: program?.endDate,
      };
    },
    { toWrite },
  );
  const { repeats, applyTo, activityId } = form.values;
  const session = store.get("sessions", form.id);
  const program = programOf(store, activityId);
  const activity = store.get("activities", activityId);
  const following = applyTo === "following";
  const lacksActivity = !useCan()("activities.create") && store.list("activities", ofGroup).every(isArchived);
  // The program's dates are on another screen, so an error has to bring them along.
  const withProgramDates = <Value,>(field: FieldProps<Value>): FieldProps<Value> =>
    field.error === t("fieldErrors.outside-program") && program
      ? { ...field, error: `${field.error} (${formatPeriod(program)})` }
      : field;
  return (
    <RecordFormPage form={form} deletable={!following}>
      {lacksActivity && <Banner tone="info" icon="activities" label={t("activities.noneToSchedule")} />}
      {session?.seriesId && (
        <ChoiceField
          {...form.field("applyTo", t("series.applyTo"))}
          value={applyTo ?? "one"}
          choices={["one", "following"] as const}
          labelOf={(choice) => t(`series.${choice}`)}
          hint={following ? t("series.followingHint") : undefined}
        />
      )}
      {!following && (
        <ReferenceField
          {...form.input("activityId")}
          collection="activities"
          filter={ofGroup}
          create={{ groupId }}
          hint={activity && detailOf(store, "activities", activity)}
        />
      )}
      <CalendarField {...withProgramDates(form.input("date"))} mode="date" />
      <PeriodFields mode="time" start={form.input("startTime")} end={form.input("endTime")} />
      {!session && <CheckField {...form.field("repeats", t("series.repeat"))} />}
      {repeats && (
        <>
          <WeekdaysField {...form.input("weekdays")} />
          <CalendarField {...withProgramDates(form.input("untilDate"))} mode="date" />
        </>
      )}
      <SessionPreview values={form.values} session={session} quiet={form.hasErrors} />
      <TextField {...form.input("location")} optional />
      {!repeats && !following && (
        <ReferenceField
          {...form.input("substituteStaffId")}
          optional
          collection="staff"
          hint={t("sessions.substituteHint")}
        />
      )}
      {session && (
        <CancelButton
          session={session}
          following={following}
          onDone={() => {
            form.reset();
            navigator.goBack();
          }}
        />
      )}
      {session && following && <DeleteFollowingButton id={session.id} onDone={form.reset} />}
    </RecordFormPage>
  );
}
