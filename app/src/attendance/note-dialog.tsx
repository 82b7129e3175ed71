import type { SheetLine } from "@rollbook/core/attendance/sheet";
import { fullName } from "@rollbook/core/beneficiaries/person";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import type { ReactNode } from "react";
import { Button } from "../kit/button";
import { ChoiceField } from "../kit/choice-field";
import { Dialog } from "../kit/dialog";
import { SubmitContext, TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { Portrait, usePhoto } from "../photos/portrait";
import { useEntry, useMark } from "./use-roll-call";

interface Props {
  sessionId: string;
  line: SheetLine;
  onClose(): void;
}

/** A note belongs to a mark, so the status comes first. */
export function NoteDialog({ sessionId, line, onClose }: Props): ReactNode {
  const { person, status, note } = useEntry(sessionId, line);
  const mark = useMark(sessionId);
  const photo = usePhoto(person);
  const removeMark = (): void => {
    mark(person.id, { status: null, note: null });
    onClose();
  };
  return (
    <Dialog title={fullName(person)} onClose={onClose}>
      <Portrait jpeg={photo} />
      <ChoiceField
        label={t("fields.status")}
        value={status}
        choices={MARK_STATUSES}
        labelOf={(choice) => t(`attendance.statuses.${choice}`)}
        hint={status ? undefined : t("attendance.noteNeedsMark")}
        onChange={(chosen) => mark(person.id, { status: chosen ?? null })}
      />
      {status && (
        <SubmitContext value={onClose}>
          <TextField
            label={t("fields.note")}
            optional
            maxLength={500}
            value={note}
            onChange={(typed) => mark(person.id, { status, note: typed || null })}
          />
        </SubmitContext>
      )}
      <Button kind="primary" label={t("common.done")} onPress={onClose} />
      {status && <Button kind="quiet" destructive label={t("attendance.removeMark")} onPress={removeMark} />}
    </Dialog>
  );
}
