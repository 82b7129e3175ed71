import { sheetLock } from "@rollbook/core/attendance/edit-window";
import { idSchema } from "@rollbook/core/records/field";
import { type ReactNode, useState } from "react";
import { useIsBeyondDevice, useOlderRows } from "../data/use-older-rows";
import { useMembership, useRecord, useStore, useToday } from "../data/use-store";
import { HistoryButton } from "../history/history-button";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { EmptyState, Loading } from "../kit/empty-state";
import { ListCard } from "../kit/list-card";
import { Page } from "../kit/page";
import { Row } from "../kit/stack";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";
import { useRecordActions } from "../records/use-record-actions";
import { CancelledBanner } from "../sessions/cancellation";
import type { Session } from "../sessions/queries";
import { sessionTime, sessionTitle, substituteOf } from "../sessions/session-row";
import { AttentionBanner } from "../sync/attention-banner";
import { PendingBadge } from "../sync/pending-badge";
import { EmptyRoll } from "./empty-roll";
import { MarkRow, ReadOnlyMarkRow } from "./mark-row";
import { NoteDialog } from "./note-dialog";
import { RunningCount, SheetFooter } from "./sheet-footer";
import { SheetToolbar } from "./sheet-toolbar";
import { useLines } from "./use-roll-call";
import { useWalkIns } from "./use-walk-ins";

/** A locked sheet shows what is saved, not marks that can no longer be. */
function Sheet({ session }: { session: Session }): ReactNode {
  const store = useStore();
  const { member, organization } = useMembership();
  const edit = useRecordActions().edit("sessions", session.id);
  const lines = useLines(session);
  const walkIns = useWalkIns(session, lines);
  const [noteForId, setNoteForId] = useState<string>();
  const lock = sheetLock(session, member, store.now(), organization.timeZone);
  const isThisYear = useToday().slice(0, 4) === session.date.slice(0, 4);
  const noteFor = lines.find(({ person }) => person.id === noteForId);
  const footer = lock ? (
    <RunningCount statuses={lines.map(({ mark }) => mark?.status ?? null)} />
  ) : (
    <SheetFooter session={session} lines={lines} addPerson={walkIns.add} />
  );
  return (
    <Page
      fixed
      title={sessionTitle(store, session)}
      subtitle={joinParts(
        formatDay(session.date, isThisYear ? "weekday" : "medium"),
        sessionTime(session),
        session.location,
        substituteOf(store, session),
      )}
      action={edit}
      footer={lines.length > 0 && footer}
    >
      <AttentionBanner about={session.id} />
      {lock && <PendingBadge id={session.id} />}
      {lines.some(({ mark }) => mark?.syncedLate) && (
        <Banner tone="info" icon="late" label={t("attendance.syncedLate")} />
      )}
      {lock === "session-cancelled" && <CancelledBanner session={session} />}
      {(lock === "session-in-future" || lock === "edit-window-closed") && (
        <Banner tone="info" icon="late" label={t(`problems.${lock}`)} />
      )}
      {!lock && walkIns.view}
      {lines.length === 0 ? (
        <EmptyRoll session={session} addPerson={lock ? undefined : walkIns.add} />
      ) : (
        <ListCard
          bleed
          header={!lock && <SheetToolbar session={session} lines={lines} />}
          footer={
            <Row wrap style={{ justifyContent: "space-between" }}>
              {!lock && session.groupId && <Button kind="quiet" {...walkIns.add} />}
              <HistoryButton collection="sessions" id={session.id} />
            </Row>
          }
          data={lines}
          keyExtractor={({ person }) => person.id}
          renderItem={({ item }) =>
            lock ? (
              <ReadOnlyMarkRow {...item} />
            ) : (
              <MarkRow sessionId={session.id} line={item} onOpenNote={setNoteForId} />
            )
          }
        />
      )}
      {noteFor && <NoteDialog sessionId={session.id} line={noteFor} onClose={() => setNoteForId(undefined)} />}
    </Page>
  );
}

export function SheetScreen(): ReactNode {
  const { id } = useParams();
  const session = useRecord("sessions", id);
  const older = useOlderRows({ sessionId: id }, useIsBeyondDevice(session?.date) && idSchema.allows(id));
  if (session) return <Sheet key={id} session={session} />;
  if (older === "ready") return <MissingRecord />;
  return (
    <Page title={t("sessions.session")}>
      {older === "loading" ? <Loading /> : <EmptyState icon="offline" title={t("sessions.needsConnection")} />}
    </Page>
  );
}
