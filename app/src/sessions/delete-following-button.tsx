import type { ReactNode } from "react";
import { useCan, useStore } from "../data/use-store";
import { ConfirmedButton } from "../kit/dialog";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useNavigator } from "../navigation/routes";
import { useCloseRecord } from "../records/use-record-actions";

export function DeleteFollowingButton({ id, onDone }: { id: string; onDone(): void }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const closeRecord = useCloseRecord();
  if (!useCan()("sessions.delete")) return null;
  const remove = async (): Promise<void> => {
    if (!(await attempt(store.run("sessions.deleteFollowing", { id }), t("common.deleted")))) return;
    onDone();
    // This one stays if it was held.
    if (store.get("sessions", id)) navigator.goBack();
    else closeRecord(id);
  };
  return (
    <ConfirmedButton
      label={t("series.delete")}
      title={t("series.deleteTitle")}
      body={t("series.deleteBody")}
      onPress={remove}
    />
  );
}
