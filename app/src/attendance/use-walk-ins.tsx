import { fullName } from "@rollbook/core/beneficiaries/person";
import { hasAttended } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { useState } from "react";
import { Banner } from "../kit/banner";
import type { Action } from "../kit/button";
import { t } from "../messages/i18n";
import type { Session } from "../sessions/queries";
import { ServedWarning } from "./served-warning";
import type { RollCall } from "./use-roll-call";
import { WalkInDialog } from "./walk-in-dialog";

export interface WalkIns {
  add: Required<Action>;
  /** The dialog while it is open, and what there is to say about the person who was added last. */
  view: ReactNode;
}

export function useWalkIns(session: Session, { entries, mark }: RollCall): WalkIns {
  const [adding, setAdding] = useState(false);
  const [last, setLast] = useState<{ id: string; again: boolean }>();
  const listedIds = entries.map(({ person }) => person.id);
  const added = (id: string, how: "found" | "registered"): void => {
    const again =
      how === "found" && entries.some(({ person, status }) => person.id === id && status && hasAttended(status));
    if (how === "found" && !again) mark(id, { status: "present", walkIn: true });
    setLast({ id, again });
  };
  const entry = entries.find(({ person }) => person.id === last?.id);
  return {
    add: { icon: "add", label: t("walkIns.add"), onPress: () => setAdding(true) },
    view: (
      <>
        {entry && last?.again && (
          <Banner tone="warning" icon="alert" label={t("walkIns.again", { name: fullName(entry.person) })} />
        )}
        {entry && !last?.again && !session.groupId && (
          <ServedWarning session={session} entry={entry} onRemove={() => mark(entry.person.id, { status: null })} />
        )}
        {adding && (
          <WalkInDialog session={session} listedIds={listedIds} onAdded={added} onClose={() => setAdding(false)} />
        )}
      </>
    ),
  };
}
