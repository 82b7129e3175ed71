import type { MarkInput } from "@rollbook/core/attendance/merge-mark";
import type { SheetLine } from "@rollbook/core/attendance/sheet";
import type { MarkStatus } from "@rollbook/core/records/choices";
import { omitBy } from "es-toolkit/object";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "../data/use-store";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";

/** What the user has changed since the last save, by person. */
type Edits = Record<string, Omit<MarkInput, "beneficiaryId">>;

export interface Entry {
  person: SheetLine["person"];
  status: MarkStatus | null;
  note: string | null;
}

export interface RollCall {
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

function entryOf({ person, mark }: SheetLine, edit: Edits[string] | undefined): Entry {
  // "The rest present" gives way to a mark that has arrived from someone else meanwhile.
  const status = edit && !(edit.byDefault && mark) ? edit.status : mark?.status;
  return { person, status: status ?? null, note: (edit?.note === undefined ? mark?.note : edit.note) ?? null };
}

/** Marks are kept on the device from the first tap, so leaving the sheet or the app loses none. */
export function useRollCall(sessionId: string, lines: SheetLine[]): RollCall {
  const store = useStore();
  const draftKey = sheetDraftKey(sessionId);
  const [{ edits, undoTo }, setState] = useState<{ edits: Edits; undoTo?: Edits }>(() => ({
    edits: (store.draft(draftKey) ?? {}) as Edits,
  }));
  const [saving, setSaving] = useState(false);
  useEffect(() => {
    const draft = Object.keys(edits).length > 0 ? edits : undefined;
    if (draft !== store.draft(draftKey)) void attempt(store.keepDraft(draftKey, draft));
  }, [store, draftKey, edits]);

  const entries = lines.map((line) => entryOf(line, edits[line.person.id]));
  const mark = useCallback((personId: string, edit: Edits[string]) => {
    setState(({ edits: earlier }) => ({
      edits: { ...earlier, [personId]: { ...earlier[personId], byDefault: false, ...edit } },
    }));
  }, []);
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
    entries,
    unsaved: entries.some(({ person }) => person.id in edits),
    saving,
    mark,
    markAllPresent:
      notYetPresent.length > 0 ? () => setState({ edits: withPresent(notYetPresent), undoTo: edits }) : undefined,
    undoAllPresent: undoTo && (() => setState({ edits: undoTo })),
    async save({ restPresent }) {
      const sent = restPresent ? withPresent(entries.filter(({ status }) => status === null)) : edits;
      const records = Object.entries(sent).map(([beneficiaryId, edit]) => ({ beneficiaryId, ...edit }));
      setSaving(true);
      if (await attempt(store.run("attendance.save", { sessionId, records }), t("attendance.saved"))) {
        // A tap that came while saving is still unsaved.
        setState(({ edits: latest }) => ({
          edits: omitBy(latest, (edit, personId) => edit === edits[personId]) as Edits,
        }));
      }
      setSaving(false);
    },
  };
}
