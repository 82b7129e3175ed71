import { EVERYTHING } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { RowsCard, Section } from "../kit/card";
import { CheckMark } from "../kit/check-field";
import { ListRow } from "../kit/list-row";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";

const STEPS = ["centers", "projects", "groups", "beneficiaries", "programs", "activities", "sessions"] as const;

type Step = (typeof STEPS)[number];

/** None after the first roll call, since an organization that only hands things out never needs a group. */
export function stepsLeft(store: DataStore): Step[] {
  if (store.list("sessions").some(({ status }) => status === "held")) return [];
  return STEPS.filter((step) => store.list(step, EVERYTHING).length === 0);
}

export function Checklist({ left }: { left: Step[] }): ReactNode {
  const navigator = useNavigator();
  return (
    <Section
      title={t("home.setUp")}
      note={t("home.progress", { done: STEPS.length - left.length, total: STEPS.length })}
    >
      <RowsCard>
        {STEPS.map((step) => {
          const done = !left.includes(step);
          return (
            <ListRow
              key={step}
              leading={<CheckMark round checked={done} />}
              title={t(`home.steps.${step}.title`)}
              subtitle={done ? undefined : t(`home.steps.${step}.body`)}
              trailingLabel={done ? t("home.stepDone") : undefined}
              onPress={() => navigator.push(`${step}.new`)}
            />
          );
        })}
      </RowsCard>
    </Section>
  );
}
