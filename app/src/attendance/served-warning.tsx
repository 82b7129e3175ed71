import { fullName } from "@rollbook/core/beneficiaries/person";
import type { Visible } from "@rollbook/core/records/entities";
import { hasAttended } from "@rollbook/core/sessions/session";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import type { ReactNode } from "react";
import { usePersonMarks } from "../beneficiaries/use-person-marks";
import { Banner } from "../kit/banner";
import { Text } from "../kit/text";
import { formatDay } from "../messages/format";
import { t } from "../messages/i18n";
import type { Session } from "../sessions/queries";

interface Props {
  session: Session;
  person: Visible<"beneficiaries">;
  onRemove(): void;
}

/** Warns if the person who was just added has been served at another session of this activity. */
export function ServedWarning({ session, person, onRemove }: Props): ReactNode {
  const { marks, coverage } = usePersonMarks(person.id);
  const earlier = marks
    .filter(
      ({ activityId, sessionId, status }) =>
        activityId === session.activityId && sessionId !== session.id && hasAttended(status),
    )
    .at(-1);
  if (!earlier)
    return (
      coverage === "stored" && (
        <Text variant="small" ink="muted">
          {t("walkIns.checkedOffline", { count: HISTORY_DAYS })}
        </Text>
      )
    );
  return (
    <Banner
      tone="warning"
      icon="alert"
      label={t("walkIns.served", { name: fullName(person), date: formatDay(earlier.startsAt.slice(0, 10)) })}
      action={{ label: t("walkIns.takeOff"), onPress: onRemove }}
    />
  );
}
