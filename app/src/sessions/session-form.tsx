import { DateTime } from "luxon";
import type { ReactNode } from "react";
import { useStore, useToday } from "../data/use-store";
import { PeriodFields } from "../forms/period-fields";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CalendarField } from "../kit/calendar-field";
import { TextField } from "../kit/text-field";
import { formatPeriod } from "../messages/format";
import { useNavigator } from "../navigation/routes";
import { CancelButton } from "./cancellation";

function anHourAfter(time: string): string | null {
  const end = DateTime.fromISO(time, { zone: "utc" }).plus({ hours: 1 }).toISOTime()?.slice(0, 5) ?? null;
  return end && end < time ? "23:59" : end;
}

export function SessionForm(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const today = useToday();
  const form = useRecordForm("sessions", ({ activityId, date }, { startTime }) => ({
    activityId: activityId ?? onlyId(store, "activities"),
    date: date ?? today,
    startTime: "09:00",
    endTime: anHourAfter(startTime ?? "09:00"),
  }));
  const session = store.get("sessions", form.id);
  const program = store.get("programs", store.get("activities", form.values.activityId)?.programId);
  const activity = form.input("activityId");
  const date = form.input("date");
  // The program's dates are on another screen, so the error has to bring them along.
  const dateError = date.error && program ? `${date.error} (${formatPeriod(program)})` : date.error;
  return (
    <RecordFormPage form={form}>
      <ReferenceField {...activity} collection="activities" create={{}} />
      <CalendarField {...date} mode="date" error={dateError} />
      <PeriodFields mode="time" start={form.input("startTime")} end={form.input("endTime")} />
      <TextField {...form.input("location")} optional />
      {session && <CancelButton session={session} onCancelled={navigator.goBack} />}
    </RecordFormPage>
  );
}
