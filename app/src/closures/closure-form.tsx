import { StackActions } from "@react-navigation/native";
import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { sessionsDuring } from "@rollbook/core/closures/closures";
import { invalid } from "@rollbook/core/problems/problem";
import { all, is } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { v4 as newId } from "uuid";
import { centersRunBy } from "../centers/filters";
import { useMembership, useStore, useToday } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { draftKeyOf } from "../forms/kept-drafts";
import { PeriodFields } from "../forms/period-fields";
import { optionsFrom } from "../forms/reference-field";
import { useForm } from "../forms/use-form";
import { Banner } from "../kit/banner";
import { PickerField } from "../kit/picker-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { showDone } from "../messages/outcomes";
import { useNavigator, useParams } from "../navigation/routes";

interface Values {
  reason?: string | null;
  startDate: string | null;
  endDate: string | null;
  centerIds: string[];
}

export function ClosureForm(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const today = useToday();
  const { member } = useMembership();
  const { date = today } = useParams<{ date?: string }>();
  const form = useForm<Values>({
    draftKey: draftKeyOf(store, "closures"),
    defaults: ({ startDate = date }) => ({ startDate, endDate: startDate, centerIds: [] }),
    fieldOf: (path) => (path === "centerId" ? "centerIds" : path),
  });
  const { centerIds, ...values } = form.values;
  const { startDate, endDate } = values;
  const everywhere = seesWholeOrganization(member);
  const closed = centerIds.length > 0 ? centerIds : everywhere ? [null] : member.centerIds;
  const affected =
    startDate && endDate
      ? closed.flatMap((centerId) =>
          store.list("sessions", all(sessionsDuring({ centerId, startDate, endDate }), is("status", "scheduled"))),
        )
      : [];
  const close = async (): Promise<void> => {
    if (closed.length === 0) throw invalid("centerIds", "required");
    await store.saveBatch(
      "closures",
      closed.map((centerId) => ({ id: newId(), values: { ...values, centerId } })),
    );
    showDone(t("closures.done", { count: affected.length }));
    navigator.dispatch(StackActions.popTo("timetable", { date: startDate }, { merge: true }));
  };
  return (
    <FormPage
      title={t("closures.new")}
      form={form}
      submit={{ label: t("closures.close"), onPress: () => form.submit(close) }}
    >
      <TextField {...form.field("reason", t("fields.reason"))} hint={t("closures.reasonHint")} />
      <PeriodFields
        mode="date"
        start={form.field("startDate", t("closures.firstDay"))}
        end={form.field("endDate", t("closures.lastDay"))}
      />
      <PickerField
        {...form.field("centerIds", t("fields.centerIds"))}
        options={optionsFrom(store, "centers", centersRunBy(member))}
        noneLabel={t(everywhere ? "closures.everywhere" : "closures.allMine")}
      />
      <Banner tone="info" icon="cancelled" label={t("closures.preview", { count: affected.length })} />
    </FormPage>
  );
}
