import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { centersRunBy } from "../centers/filters";
import { useIsBeyondDevice, useOlderRows } from "../data/use-older-rows";
import { useQuery, useToday } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import { DayStepper, dayOf } from "../kit/day-stepper";
import { EmptyState, Loading } from "../kit/empty-state";
import type { Option } from "../kit/option-dialog";
import { Page } from "../kit/page";
import { PickerField } from "../kit/picker-field";
import { Cell, Column, Row } from "../kit/stack";
import { t } from "../messages/i18n";
import { type Routes, useNavigator, useParams } from "../navigation/routes";
import { useRecordActions } from "../records/use-record-actions";
import { StaffSheet } from "./staff-sheet";

function ownCenters(store: DataStore): Option[] {
  const { member } = store.membership;
  return optionsFrom(store, "centers", centersRunBy(member)).filter(({ archived }) => !archived);
}

export function StaffAttendanceScreen(): ReactNode {
  const navigator = useNavigator();
  const actions = useRecordActions();
  const today = useToday();
  const centers = useQuery(ownCenters);
  const { date: typed = today, centerId = centers[0]?.id } = useParams<NonNullable<Routes["staffAttendance"]>>();
  const date = dayOf(typed, today);
  const older = useOlderRows({ from: date, to: date, centerId }, useIsBeyondDevice(date));
  if (!centerId) {
    return (
      <Page title={t("staffAttendance.title")}>
        <EmptyState icon="centers" title={t("centers.empty")} action={actions.create("centers")} />
      </Page>
    );
  }
  const obstacle =
    (date > today && <EmptyState icon="late" title={t("staffAttendance.future")} />) ||
    (older === "loading" && <Loading />) ||
    (older === "unavailable" && <EmptyState icon="offline" title={t("sessions.needsConnection")} />);
  return (
    <StaffSheet centerId={centerId} date={date} obstacle={obstacle}>
      <Row wrap gap={3}>
        <Cell minWidth={280}>
          <PickerField
            label={t("fields.centerId")}
            value={centerId}
            options={centers}
            onChange={(chosen) => navigator.setParams({ centerId: chosen })}
          />
        </Cell>
        <Cell minWidth={280}>
          <Column style={{ marginTop: "auto" }}>
            <DayStepper typed={typed} today={today} onChange={(day) => navigator.setParams({ date: day })} />
          </Column>
        </Cell>
      </Row>
    </StaffSheet>
  );
}
