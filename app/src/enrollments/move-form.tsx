import { currentOn } from "@rollbook/core/enrollments/periods";
import { all, is, not, related } from "@rollbook/core/records/filter";
import { compact } from "es-toolkit/array";
import type { ReactNode } from "react";
import { listByName } from "../data/labels";
import { useRecord, useStore, useToday } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { ReferenceField } from "../forms/reference-field";
import { useCommandForm } from "../forms/use-command-form";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { CalendarField } from "../kit/calendar-field";
import { ChoiceField } from "../kit/choice-field";
import { Column, Row } from "../kit/stack";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { showDone } from "../messages/outcomes";
import type { Routes } from "../navigation/routes";
import { useNavigator, useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";

interface Values {
  way: "move" | "leave" | null;
  beneficiaryIds: string[];
  toGroupId?: string | null;
  date: string | null;
  endReason?: string | null;
}

export function MoveForm(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const today = useToday();
  const { id, personId, fixing } = useParams<Routes["groups.move"]>();
  const group = useRecord("groups", id);
  const form = useCommandForm<Values>(({ toGroupId }) => ({
    way: fixing && !toGroupId ? "leave" : "move",
    beneficiaryIds: compact([personId]),
    date: today,
  }));
  if (!group) return <MissingRecord />;

  const { way, toGroupId, ...values } = form.values;
  const moves = way !== "leave";
  const enrolled = related("id", "enrollments", "beneficiaryId", all(is("groupId", id), currentOn(today)));
  const everyone = listByName(store, "beneficiaries", enrolled).map((person) => person.id);
  const count = values.beneficiaryIds.length;
  const target = store.get("groups", toGroupId);
  const afterwards = store.list("enrollments", all(is("groupId", toGroupId ?? ""), currentOn(today))).length + count;
  const save = async (): Promise<void> => {
    if (
      !(await (moves
        ? form.run("groups.movePeople", { ...values, toGroupId })
        : form.run("groups.releasePeople", values)))
    )
      return;
    showDone(t("common.saved"));
    navigator.goBack();
  };
  return (
    <FormPage
      title={t("moves.titleFor", { name: group.name })}
      form={form}
      submit={{ label: t("common.save"), onPress: save }}
    >
      <Column>
        <ReferenceField
          {...form.field("beneficiaryIds", t("fields.beneficiaryIds"))}
          collection="beneficiaries"
          filter={enrolled}
        />
        {!personId && count < everyone.length && (
          <Row>
            <Button
              kind="quiet"
              label={t("moves.everyone", { count: everyone.length })}
              onPress={() => form.set({ beneficiaryIds: everyone })}
            />
          </Row>
        )}
      </Column>
      <ChoiceField
        {...form.field("way", t("moves.way"))}
        choices={["move", "leave"] as const}
        labelOf={(choice) => t(`moves.${choice}`)}
      />
      {moves && (
        <ReferenceField
          {...form.field("toGroupId", t("fields.toGroupId"))}
          collection="groups"
          filter={not(is("id", id))}
          create={{}}
        />
      )}
      {moves && target?.capacity && afterwards > target.capacity ? (
        <Banner
          tone="warning"
          icon="alert"
          label={t("moves.overCapacity", { count: afterwards, capacity: target.capacity })}
        />
      ) : null}
      <CalendarField
        {...form.field("date", t(moves ? "moves.firstDay" : "moves.lastDay"))}
        mode="date"
        hint={t("moves.dateHint")}
      />
      <TextField {...form.field("endReason", t("fields.reason"))} optional />
    </FormPage>
  );
}
