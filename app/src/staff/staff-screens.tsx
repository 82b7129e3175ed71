import { STAFF_STATUSES } from "@rollbook/core/records/choices";
import { is, isIn } from "@rollbook/core/records/filter";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import { orderBy } from "es-toolkit/array";
import { type ReactNode, useState } from "react";
import { nameOf, namesOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { Button } from "../kit/button";
import { Section } from "../kit/card";
import { Facts } from "../kit/facts";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Tabs } from "../kit/tabs";
import { formatDay, formatTimes, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator, useParams } from "../navigation/routes";
import { CollectionPage } from "../records/collection-page";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { RelatedSection } from "../records/related-section";
import { SideBySide } from "../records/side-by-side";
import { useRecordActions } from "../records/use-record-actions";
import { AccountSection } from "./account-section";
import { staffStatus } from "./statuses";

export function StaffListScreen(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  return (
    <CollectionPage
      collection="staff"
      tools={[{ icon: "spreadsheet", label: t("imports.open"), onPress: () => navigator.push("staff.import") }]}
      columns={[
        {
          title: t("fields.jobRole"),
          text: ({ jobRole, active }) => joinParts(jobRole, !active && t("staff.inactive")),
        },
        {
          title: t("fields.centerIds"),
          text: ({ id }) => namesOf(store, "centers", store.linkedIds("staff", id, "centerIds")),
          share: 1.6,
        },
        { title: t("fields.phone"), text: ({ phone }) => phone, wideOnly: true },
      ]}
    />
  );
}

function AttendanceTab({ staffId }: { staffId: string }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const days = orderBy(store.list("staffAttendance", is("staffId", staffId)), ["date"], ["desc"]);
  return (
    <Section title={t("staff.lastDays", { count: HISTORY_DAYS })}>
      {days.length > 0 && (
        <Facts
          facts={STAFF_STATUSES.map((each) => [
            t(`staff.statuses.${each}`),
            days.filter(({ status }) => status === each).length,
          ])}
        />
      )}
      <LongRows items={days} first={HISTORY_DAYS + 1} empty={t("staff.noDays")}>
        {({ id, date, centerId, status, checkIn, checkOut }) => (
          <ListRow
            key={id}
            title={formatDay(date, "weekday")}
            status={status ? staffStatus(status) : undefined}
            subtitle={joinParts(
              nameOf(store, "centers", centerId),
              (checkIn || checkOut) && formatTimes(checkIn, checkOut),
            )}
            onPress={() => navigator.push("staffAttendance", { date, centerId })}
          />
        )}
      </LongRows>
    </Section>
  );
}

export function StaffScreen(): ReactNode {
  const { id } = useParams();
  const store = useStore();
  const actions = useRecordActions();
  const navigator = useNavigator();
  const staff = useRecord("staff", id);
  const [tab, setTab] = useState(0);
  if (!staff) return <MissingRecord />;
  // Staff of other centers come by name alone, and cannot be edited.
  const editable = staff.jobRole !== undefined;
  return (
    <RecordPage
      collection="staff"
      id={id}
      title={staff.fullName}
      tabTitle={t("staff.title")}
      subtitle={joinParts(staff.jobRole, !staff.active && t("staff.inactive"))}
      action={editable ? actions.edit("staff", id) : undefined}
      tools={
        <Button
          kind="quiet"
          icon="timetable"
          label={t("timetable.title")}
          onPress={() => navigator.push("timetable", { staffId: id })}
        />
      }
    >
      <Tabs labels={[t("staff.details"), t("sessions.title")]} current={tab} onChange={setTab} />
      {tab === 1 ? (
        <AttendanceTab staffId={id} />
      ) : (
        <>
          <Facts
            facts={[
              [t("fields.centerIds"), namesOf(store, "centers", store.linkedIds("staff", id, "centerIds"))],
              [t("fields.phone"), staff.phone],
              [t("fields.email"), staff.email],
            ]}
          />
          <SideBySide>
            <RelatedSection
              collection="groups"
              filter={isIn(
                "id",
                store.list("groupTeachers", is("staffId", id)).map((link) => link.groupId),
              )}
              empty={t("staff.noGroups")}
            />
            {editable && <AccountSection staff={staff} />}
          </SideBySide>
        </>
      )}
    </RecordPage>
  );
}
