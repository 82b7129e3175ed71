import type { MarkInput } from "@rollbook/core/attendance/merge-mark";
import type { SheetLine } from "@rollbook/core/attendance/sheet";
import type { MarkStatus } from "@rollbook/core/records/choices";
import { joinedId } from "@rollbook/core/records/entities";
import type { DataStore } from "@rollbook/core/store/data-store";
import { omit, omitBy, pickBy } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { useCallback, useState } from "react";
import { useQuery, useStore, useStoreValue } from "../data/use-store";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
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

export type Mark = (personId: string, edit: Edits[string]) => void;

export interface RollCall {
  entries: Entry[];
  unsaved: boolean;
  saving: boolean;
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

function editsOn(store: DataStore, sessionId: string): Edits {
  return (store.draft(sheetDraftKey(sessionId)) ?? NO_EDITS) as Edits;
}

/** Marks are kept on the device from the first tap, so leaving the sheet or the app loses none. */
function keep(store: DataStore, sessionId: string, edits: Edits): void {
  void attempt(store.keepDraft(sheetDraftKey(sessionId), Object.keys(edits).length > 0 ? edits : undefined));
}

export function currentEntry(store: DataStore, sessionId: string, line: SheetLine): Entry {
  return entryOf(line, editsOn(store, sessionId)[line.person.id]);
}

/** Who is on the sheet. A tap leaves this alone, so it never draws the whole page again. */
export function useLines(session: Session): SheetLine[] {
  const store = useStore();
  const walkInIds = useStoreValue(store, () =>
    Object.keys(pickBy(editsOn(store, session.id), ({ walkIn }) => walkIn === true)).join(),
  );
  return useQuery(linesWith, session, walkInIds);
}

export function useEntry(sessionId: string, line: SheetLine): Entry {
  const store = useStore();
  const edit = useStoreValue(store, () => editsOn(store, sessionId)[line.person.id]);
  return entryOf(line, edit);
}

export function useMark(sessionId: string): Mark {
  const store = useStore();
  return useCallback(
    (personId, edit) => {
      const earlier = editsOn(store, sessionId);
      // Taking back a tap is no removal, which would outrank a colleague's mark that is still on its way.
      if (edit.status === null && !store.get("attendance", joinedId(sessionId, personId)))
        keep(store, sessionId, omit(earlier, [personId]));
      else keep(store, sessionId, { ...earlier, [personId]: { ...earlier[personId], byDefault: false, ...edit } });
    },
    [store, sessionId],
  );
}

/** The sheet as a whole. It follows every tap, so only small parts of the page should use it. */
export function useRollCall(sessionId: string, lines: SheetLine[]): RollCall {
  const store = useStore();
  const edits = useStoreValue(store, () => editsOn(store, sessionId));
  const [allPresent, setAllPresent] = useState<{ before: Edits; after: Edits }>();
  const [saving, setSaving] = useState(false);
  const entries = lines.map((line) => entryOf(line, edits[line.person.id]));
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
  const markAllPresent = (): void => {
    const after = withPresent(notYetPresent);
    setAllPresent({ before: edits, after });
    keep(store, sessionId, after);
  };

  return {
    entries,
    unsaved: entries.some(({ person }) => person.id in edits),
    saving,
    markAllPresent: notYetPresent.length > 0 ? markAllPresent : undefined,
    undoAllPresent: allPresent?.after === edits ? () => keep(store, sessionId, allPresent.before) : undefined,
    async save({ restPresent }) {
      const sent = restPresent ? withPresent(entries.filter(({ status }) => status === null)) : edits;
      const records = Object.entries(sent).map(([beneficiaryId, edit]) => ({ beneficiaryId, ...edit }));
      setSaving(true);
      const stored = store.run("attendance.save", { sessionId, records }, sheetDraftKey(sessionId));
      if (await attempt(stored, t("attendance.saved"))) {
        // A tap that came while saving is still unsaved.
        const later = omitBy(editsOn(store, sessionId), (edit, personId) => isEqual(edit, edits[personId]));
        keep(store, sessionId, later as Edits);
      }
      setSaving(false);
    },
  };
}
