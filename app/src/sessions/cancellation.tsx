import { hasMarks } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { useCan, useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { ConfirmedButton } from "../kit/dialog";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import type { Session } from "./queries";

function useMayCancel(session: Session): boolean {
  return useCan()(hasMarks(session) ? "sessions.changeHeld" : "sessions.update");
}

interface Props {
  session: Session;
  /** Also the later sessions of its series. */
  following: boolean;
  onDone(): void;
}

export function CancelButton({ session, following, onDone }: Props): ReactNode {
  const store = useStore();
  const mayCancel = useMayCancel(session);
  const run = async (
    name: "sessions.cancel" | "sessions.cancelFollowing" | "sessions.restoreFollowing",
  ): Promise<void> => {
    if (await attempt(store.run(name, { id: session.id }))) onDone();
  };
  const cancelled = session.status === "cancelled";
  if (!following)
    return (
      mayCancel &&
      !cancelled && (
        <ConfirmedButton
          label={t("sessions.cancel")}
          title={t("sessions.cancelTitle")}
          body={t("sessions.cancelBody")}
          onPress={() => run("sessions.cancel")}
        />
      )
    );
  if (cancelled && !session.closureId)
    return <Button label={t("series.restore")} onPress={() => run("sessions.restoreFollowing")} />;
  return (
    <ConfirmedButton
      label={t("series.cancel")}
      title={t("series.cancelTitle")}
      body={t("series.cancelBody")}
      onPress={() => run("sessions.cancelFollowing")}
    />
  );
}

export function CancelledBanner({ session }: { session: Session }): ReactNode {
  const store = useStore();
  const closure = store.get("closures", session.closureId);
  const undo = {
    label: t(closure ? "closures.holdAnyway" : "sessions.restore"),
    onPress: () => attempt(store.run("sessions.restore", { id: session.id })),
  };
  return (
    <Banner
      tone="warning"
      icon="cancelled"
      label={closure ? t("closures.closedOn", { reason: closure.reason }) : t("problems.session-cancelled")}
      action={useMayCancel(session) ? undo : undefined}
    />
  );
}
