import { hasMarks } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { useCan, useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { ConfirmedButton } from "../kit/dialog";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";
import type { Session } from "./queries";

function useMayCancel(session: Session): boolean {
  return useCan()(hasMarks(session) ? "sessions.changeHeld" : "sessions.update");
}

export function CancelButton({ session, onCancelled }: { session: Session; onCancelled(): void }): ReactNode {
  const store = useStore();
  if (!useMayCancel(session) || session.status === "cancelled") return null;
  const cancel = async (): Promise<void> => {
    if (await attempt(store.run("sessions.cancel", { id: session.id }))) onCancelled();
  };
  return (
    <ConfirmedButton
      label={t("sessions.cancel")}
      title={t("sessions.cancelTitle")}
      body={t("sessions.cancelBody")}
      onPress={cancel}
    />
  );
}

export function CancelledBanner({ session }: { session: Session }): ReactNode {
  const store = useStore();
  const undo = {
    label: t("sessions.restore"),
    onPress: () => attempt(store.run("sessions.restore", { id: session.id })),
  };
  return (
    <Banner
      tone="warning"
      icon="cancelled"
      label={t("problems.session-cancelled")}
      action={useMayCancel(session) ? undo : undefined}
    />
  );
}
