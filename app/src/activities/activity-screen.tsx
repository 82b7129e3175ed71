import type { ReactNode } from "react";
import { useRecord } from "../data/use-store";
import { Facts } from "../kit/facts";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { useRecordActions } from "../records/use-record-actions";
import { UpcomingSessions } from "../sessions/upcoming-sessions";

export function ActivityScreen(): ReactNode {
  const { id } = useParams();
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
          actions.fact(t("fields.programId"), "programs", activity.programId),
          actions.fact(t("fields.groupId"), "groups", activity.groupId),
          actions.fact(t("fields.centerId"), "centers", activity.centerId),
          actions.fact(t("fields.facilitatorStaffId"), "staff", activity.facilitatorStaffId),
        ]}
      />
      <UpcomingSessions by="activityId" id={id} action={actions.create("sessions", { activityId: id })} />
    </RecordPage>
  );
}
