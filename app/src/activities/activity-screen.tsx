import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { Facts } from "../kit/facts";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { useRecordActions } from "../records/use-record-actions";
import { UpcomingSessions } from "../sessions/upcoming-sessions";

export function ActivityScreen(): ReactNode {
  const { id } = useParams();
  const store = useStore();
  const actions = useRecordActions();
  const activity = useRecord("activities", id);
  if (!activity) return <MissingRecord />;
  return (
    <RecordPage
      collection="activities"
      id={id}
      title={activity.name}
      subtitle={activity.archived ? t("common.archived") : undefined}
      action={actions.edit("activities", id)}
    >
      <Facts
        facts={[
          [t("fields.type"), t(`activities.types.${activity.type}`)],
          [
            t("fields.programId"),
            nameOf(store, "programs", activity.programId),
            actions.open("programs", activity.programId),
          ],
          [t("fields.groupId"), nameOf(store, "groups", activity.groupId), actions.open("groups", activity.groupId)],
          [
            t("fields.centerId"),
            nameOf(store, "centers", activity.centerId),
            actions.open("centers", activity.centerId),
          ],
          [
            t("fields.facilitatorStaffId"),
            nameOf(store, "staff", activity.facilitatorStaffId),
            actions.open("staff", activity.facilitatorStaffId),
          ],
        ]}
      />
      <UpcomingSessions by="activityId" id={id} action={actions.create("sessions", { activityId: id })} />
    </RecordPage>
  );
}
