import type { Visible } from "@rollbook/core/records/entities";
import { all, atLeast, is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { sortBy, uniqBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useCan, useQuery, useStore } from "../data/use-store";
import type { Action } from "../kit/button";
import { Button } from "../kit/button";
import { EmptyState } from "../kit/empty-state";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useRecordActions } from "../records/use-record-actions";
import type { Session } from "../sessions/queries";

/** Each person's first enrollment in the group after the session's date. */
function laterEnrollments(store: DataStore, { groupId, date }: Session): Visible<"enrollments">[] {
  const later = store.list("enrollments", all(is("groupId", groupId), atLeast("startDate", date)));
  const living = later.filter(({ beneficiaryId }) => !store.get("beneficiaries", beneficiaryId)?.deleted);
  return uniqBy(sortBy(living, ["startDate"]), (enrollment) => enrollment.beneficiaryId);
}

/** Says why a sheet lists nobody, and offers the way out. */
export function EmptyRoll({ session, addPerson }: { session: Session; addPerson: Action | undefined }): ReactNode {
  const store = useStore();
  const can = useCan();
  const actions = useRecordActions();
  const later = useQuery(laterEnrollments, session);
  if (!session.groupId)
    return (
      <EmptyState
        icon="groups"
        title={t(addPerson ? "attendance.noGroup" : "attendance.nobodyAdded")}
        action={addPerson}
      />
    );
  const walkIn = addPerson && <Button kind="quiet" {...addPerson} />;
  const openGroup = actions.open("groups", session.groupId);
  if (later.length === 0)
    return (
      <EmptyState
        icon="groups"
        title={t("attendance.nobody")}
        action={can("enrollments.create") && openGroup ? { label: t("groups.enroll"), onPress: openGroup } : undefined}
      >
        {walkIn}
      </EmptyState>
    );
  const backdated = later.map(({ id }) => ({ id, values: { startDate: session.date } }));
  const enroll = {
    label: t("attendance.enrollFromDate"),
    onPress: () => attempt(store.saveBatch("enrollments", backdated)),
  };
  return (
    <EmptyState
      icon="groups"
      title={t("attendance.joinedLater")}
      action={can("enrollments.update") ? enroll : undefined}
    >
      {walkIn}
    </EmptyState>
  );
}
