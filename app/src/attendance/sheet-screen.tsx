import { sheetLock } from "@rollbook/core/attendance/edit-window";
import { idSchema } from "@rollbook/core/records/field";
import { type ReactNode, useState } from "react";
import { useIsBeyondDevice, useOlderRows } from "../data/use-older-rows";
import { useMembership, useRecord, useStore } from "../data/use-store";
import { HistoryButton } from "../history/history-button";
import { Badge } from "../kit/badge";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { EmptyState, Loading } from "../kit/empty-state";
import { ListCard } from "../kit/list-card";
import { Page } from "../kit/page";
import { Cell, Column, Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";
import { space, TOUCH_TARGET } from "../kit/tokens";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";
import { useRecordActions } from "../records/use-record-actions";
import { CancelledBanner } from "../sessions/cancellation";
import type { Session } from "../sessions/queries";
import { sessionTime, sessionTitle, substituteOf } from "../sessions/session-row";
import { AttentionBanner } from "../sync/attention-banner";
import { usePending } from "../sync/pending";
import { PendingBadge } from "../sync/pending-badge";
import { EmptyRoll } from "./empty-roll";
import { MarkRow, ReadOnlyMarkRow } from "./mark-row";
import { NoteDialog } from "./note-dialog";
import { FinishButton, RunningCount } from "./sheet-footer";
import { type RollCall, useRollCall } from "./use-roll-call";
import { useWalkIns } from "./use-walk-ins";

function Toolbar({ session, rollCall }: { session: Session; rollCall: RollCall }): ReactNode {
  const { entries, unsaved, undoAllPresent, markAllPresent, save } = rollCall;
  const pending = usePending(session.id);
  const incomplete = entries.some(({ status }) => status === null);
  return (
    <Row
      wrap
      style={{
        justifyContent: "space-between",
        alignContent: "center",
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space(1),
      }}
    >
      <Row>
        {undoAllPresent && <Button kind="quiet" label={t("attendance.undoAllPresent")} onPress={undoAllPresent} />}
        {!undoAllPresent && markAllPresent && (
          <Button kind="quiet" label={t("attendance.allPresent")} onPress={markAllPresent} />
        )}
      </Row>
      {unsaved && incomplete ? (
        <Button kind="quiet" label={t("attendance.savePartial")} onPress={() => save({ restPresent: false })} />
      ) : (
        <Row style={{ paddingHorizontal: space(2) }}>
          {unsaved && <Badge icon="edit" tone="warning" label={t("attendance.unsaved")} />}
          {!unsaved && pending && <Badge {...pending} />}
          {!unsaved && !pending && session.status === "held" && (
            <Badge icon="done" tone="accent" label={t("attendance.held")} />
          )}
        </Row>
      )}
    </Row>
  );
}

function Sheet({ session }: { session: Session }): ReactNode {
  const store = useStore();
  const { member, organization } = useMembership();
  const edit = useRecordActions().edit("sessions", session.id);
  const rollCall = useRollCall(session);
  const { lines } = rollCall;
  const walkIns = useWalkIns(session, rollCall);
  const [noteForId, setNoteForId] = useState<string>();
  const lock = sheetLock(session, member, store.now(), organization.timeZone);
  // A locked sheet shows what is saved, not marks that can no longer be.
  const entries = lock
    ? lines.map(({ person, mark }) => ({ person, status: mark?.status ?? null, note: mark?.note ?? null }))
    : rollCall.entries;
  const noteFor = entries.find(({ person }) => person.id === noteForId);
  const Footer = useIsWide() ? Row : Column;
  const footer = entries.length > 0 && (
    <Footer gap={2} style={{ justifyContent: "space-between" }}>
      <RunningCount entries={entries} />
      {!lock && (
        <Row gap={2}>
          {!session.groupId && (
            <Cell minWidth={160}>
              <Button {...walkIns.add} />
            </Cell>
          )}
          <Cell minWidth={session.groupId ? 300 : 100}>
            <FinishButton {...rollCall} />
          </Cell>
        </Row>
      )}
    </Footer>
  );
  return (
    <Page
      fixed
      title={sessionTitle(store, session)}
      subtitle={joinParts(
        formatDay(session.date, "weekday"),
        sessionTime(session),
        session.location,
        substituteOf(store, session),
      )}
      action={edit}
      footer={footer}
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
      {entries.length === 0 ? (
        <EmptyRoll session={session} addPerson={lock ? undefined : walkIns.add} />
      ) : (
        <ListCard
          bleed
          header={!lock && <Toolbar session={session} rollCall={rollCall} />}
          footer={
            <Row wrap style={{ justifyContent: "space-between" }}>
              {!lock && session.groupId && <Button kind="quiet" {...walkIns.add} />}
              <HistoryButton collection="sessions" id={session.id} />
            </Row>
          }
          data={entries}
          keyExtractor={({ person }) => person.id}
          renderItem={({ item }) =>
            lock ? (
              <ReadOnlyMarkRow {...item} />
            ) : (
              <MarkRow {...item} onMark={rollCall.mark} onOpenNote={setNoteForId} />
            )
          }
        />
      )}
      {noteFor && <NoteDialog entry={noteFor} onMark={rollCall.mark} onClose={() => setNoteForId(undefined)} />}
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
