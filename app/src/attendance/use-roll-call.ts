import type { MarkInput } from "@rollbook/core/attendance/merge-mark";
import type { SheetLine } from "@rollbook/core/attendance/sheet";
import type { MarkStatus } from "@rollbook/core/records/choices";
import { joinedId } from "@rollbook/core/records/entities";
import type { DataStore } from "@rollbook/core/store/data-store";
import { omit, omitBy } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { useCallback, useState } from "react";
import { useQuery, useStore, useStoreValue } from "../data/use-store";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";
import type { Session } from "../sessions/queries";
import { linesOf } from "../sessions/queries";

/** What the user has changed since the last save, by person. */
type Edits = Record<string, Omit<MarkInput, "beneficiaryId">>;

const NO_EDITS: Edits = {};

export interface Entry {
  person: SheetLine["person"];
  status: MarkStatus | null;
  note: string | null;
}

export interface RollCall {
  lines: SheetLine[];
  entries: Entry[];
  unsaved: boolean;
  saving: boolean;
  mark(personId: string, edit: Edits[string]): void;
  /** Leaves saved marks alone, and is absent when there is nobody else to mark. */
  markAllPresent: (() => void) | undefined;
  /** Present right after `markAllPresent`. */
  undoAllPresent: (() => void) | undefined;
  save(options: { restPresent: boolean }): Promise<void>;
}

export function sheetDraftKey(sessionId: string): string {
  return `sheet/${sessionId}`;
}

/** The walk-ins come as text, so that a tap on anyone else does not sort the sheet again. */
function linesWith(store: DataStore, session: Session, walkInIds: string): SheetLine[] {
  return linesOf(store, session, walkInIds.split(","));
}

function entryOf({ person, mark }: SheetLine, edit: Edits[string] | undefined): Entry {
  // "The rest present" gives way to a mark that has arrived from someone else meanwhile.
  const status = edit && !(edit.byDefault && mark) ? edit.status : mark?.status;
  return { person, status: status ?? null, note: (edit?.note === undefined ? mark?.note : edit.note) ?? null };
}

/** Marks are kept on the device from the first tap, so leaving the sheet or the app loses none. */
export function useRollCall(session: Session): RollCall {
  const sessionId = session.id;
  const store = useStore();
  const draftKey = sheetDraftKey(sessionId);
  const current = useCallback(() => (store.draft(draftKey) ?? NO_EDITS) as Edits, [store, draftKey]);
  const edits = useStoreValue(store, current);
  const lines = useQuery(
    linesWith,
    session,
    Object.keys(edits)
      .filter((id) => edits[id]?.walkIn)
      .join(),
  );
  const [undoTo, setUndoTo] = useState<Edits>();
  const [saving, setSaving] = useState(false);
  const keep = useCallback(
    (next: Edits, undo?: Edits) => {
      setUndoTo(undo);
      void attempt(store.keepDraft(draftKey, Object.keys(next).length > 0 ? next : undefined));
    },
    [store, draftKey],
  );

  const entries = lines.map((line) => entryOf(line, edits[line.person.id]));
  const mark = useCallback(
    (personId: string, edit: Edits[string]) => {
      const earlier = current();
      // Taking back a tap is no removal, which would outrank a colleague's mark that is still on its way.
      if (edit.status === null && !store.get("attendance", joinedId(sessionId, personId)))
        keep(omit(earlier, [personId]));
      else keep({ ...earlier, [personId]: { ...earlier[personId], byDefault: false, ...edit } });
    },
    [store, sessionId, current, keep],
  );
  const withPresent = (chosen: Entry[]): Edits => ({
    ...edits,
    ...Object.fromEntries(
      chosen.map(({ person, status }) => [
        person.id,
        { ...edits[person.id], status: "present", byDefault: status === null && !(person.id in edits) },
      ]),
    ),
  });
  const notYetPresent = entries.filter(({ status }, row) => status !== "present" && !lines[row]?.mark);

  return {
    lines,
    entries,
    unsaved: entries.some(({ person }) => person.id in edits),
    saving,
    mark,
    markAllPresent: notYetPresent.length > 0 ? () => keep(withPresent(notYetPresent), edits) : undefined,
    undoAllPresent: undoTo && (() => keep(undoTo)),
    async save({ restPresent }) {
      const sent = restPresent ? withPresent(entries.filter(({ status }) => status === null)) : edits;
      const records = Object.entries(sent).map(([beneficiaryId, edit]) => ({ beneficiaryId, ...edit }));
      setSaving(true);
      if (await attempt(store.run("attendance.save", { sessionId, records }), t("attendance.saved"))) {
        // A tap that came while saving is still unsaved.
        keep(omitBy(current(), (edit, personId) => isEqual(edit, edits[personId])) as Edits);
      }
      setSaving(false);
    },
  };
}
