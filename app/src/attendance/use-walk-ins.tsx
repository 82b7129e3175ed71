import type { SheetLine } from "@rollbook/core/attendance/sheet";
import { fullName } from "@rollbook/core/beneficiaries/person";
import { hasAttended } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { useState } from "react";
import { useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import type { Action } from "../kit/button";
import { t } from "../messages/i18n";
import type { Session } from "../sessions/queries";
import { ServedWarning } from "./served-warning";
import { currentEntry, useMark } from "./use-roll-call";
import { WalkInDialog } from "./walk-in-dialog";

export interface WalkIns {
  add: Required<Action>;
  /** The dialog while it is open, and what there is to say about the person who was added last. */
  view: ReactNode;
}

export function useWalkIns(session: Session, lines: SheetLine[]): WalkIns {
  const store = useStore();
  const mark = useMark(session.id);
  const [adding, setAdding] = useState(false);
  const [last, setLast] = useState<{ id: string; again: boolean }>();
  const listedIds = lines.map(({ person }) => person.id);
  const added = (id: string, how: "found" | "registered"): void => {
    const line = lines.find(({ person }) => person.id === id);
    const status = line && currentEntry(store, session.id, line).status;
    const again = how === "found" && !!status && hasAttended(status);
    if (how === "found" && !again) mark(id, { status: "present", walkIn: true });
    setLast({ id, again });
  };
  const person = lines.find((line) => line.person.id === last?.id)?.person;
  return {
    add: { icon: "add", label: t("walkIns.add"), onPress: () => setAdding(true) },
    view: (
      <>
        {person && last?.again && (
          <Banner tone="warning" icon="alert" label={t("walkIns.again", { name: fullName(person) })} />
        )}
        {person && !last?.again && !session.groupId && (
          <ServedWarning session={session} person={person} onRemove={() => mark(person.id, { status: null })} />
        )}
        {adding && (
          <WalkInDialog session={session} listedIds={listedIds} onAdded={added} onClose={() => setAdding(false)} />
        )}
      </>
    ),
  };
}
