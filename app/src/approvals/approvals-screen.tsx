import type { Approvals, HeldWrite } from "@rollbook/core/approvals/api";
import { decide, fetchApprovals } from "@rollbook/core/approvals/api";
import type { SheetInput } from "@rollbook/core/attendance/commands";
import type { Mark } from "@rollbook/core/attendance/merge-mark";
import { differs, outranks } from "@rollbook/core/attendance/merge-mark";
import type { ProblemDocument } from "@rollbook/core/problems/problem";
import type { DataStore } from "@rollbook/core/store/data-store";
import { sortBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useState } from "react";
import { labelOf } from "../data/labels";
import { NoAnswer } from "../data/no-answer";
import { useAnswer, useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Card } from "../kit/card";
import { ConfirmedButton } from "../kit/dialog";
import { EmptyState } from "../kit/empty-state";
import { Lines } from "../kit/lines";
import { Page } from "../kit/page";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { formatCount, formatInstant, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { attempt, showDone, showFailure } from "../messages/outcomes";
import { describeMark } from "../records/describe-values";
import type { Session } from "../sessions/queries";
import type { WriteDescription } from "../sync/describe-write";
import { describeProblem, describeWrite, exceptionsFirst } from "../sync/describe-write";

/** A sheet is shown against what is saved now, since that is what approving would change. */
function describeHeld(store: DataStore, held: HeldWrite, { items, rows }: Approvals): WriteDescription {
  const described = describeWrite(store, held, items);
  const { sessionId, records } = held.input as Partial<SheetInput>;
  const session = rows.sessions?.find(({ id }) => id === sessionId) as Session | undefined;
  if (!session || !records) return described;
  const marks = (rows.attendance as Mark[] | undefined)?.filter((mark) => mark.sessionId === sessionId);
  const content = exceptionsFirst(records).map((record, index) => {
    const [name = "", after = ""] = described.content[index] ?? [];
    const saved = marks?.find(({ beneficiaryId }) => beneficiaryId === record.beneficiaryId);
    if (!saved || !differs(record, saved)) return { rank: 1, name, value: after };
    const change = { before: describeMark(saved), after };
    return {
      rank: 0,
      name,
      value: t(outranks(record, held.madeAt, saved) ? "history.change" : "approvals.outranked", change),
    };
  });
  return {
    title: t("sync.writes.sheet", { name: labelOf(store, "sessions", session) }),
    content: sortBy(content, ["rank"]).map(({ name, value }) => [name, value]),
  };
}

export function ApprovalsScreen(): ReactNode {
  const store = useStore();
  const online = useOnline();
  const answer = useAnswer(fetchApprovals, null);
  const [problems, setProblems] = useState<Record<string, ProblemDocument | undefined>>({});
  const [busy, setBusy] = useState(false);
  const approvals = answer.result;
  const decideOn = async (decision: "approve" | "decline", ids: string[]): Promise<void> => {
    setBusy(true);
    const deciding = decide(online, decision, ids).then(({ items }) => {
      setProblems(Object.fromEntries(items.map(({ id, problem }) => [id, problem])));
      const notice = items.find((item) => item.notice)?.notice;
      const count = items.filter(({ problem }) => !problem).length;
      if (notice) showFailure(describeProblem(notice));
      else if (count > 0) showDone(t(`approvals.done.${decision}`, { count }));
    });
    await attempt(deciding);
    answer.retry();
    await store.sync();
    setBusy(false);
  };
  const ids = approvals?.items.map(({ id }) => id) ?? [];
  const approveAll = ids.length > 1 && (
    <Button
      kind="primary"
      disabled={busy}
      label={t("approvals.approveAll", { count: ids.length })}
      onPress={() => decideOn("approve", ids)}
    />
  );
  return (
    <Page
      narrow
      title={t("approvals.title")}
      subtitle={approvals?.total ? t("common.total", { total: formatCount(approvals.total) }) : undefined}
      footer={approveAll}
    >
      {!approvals && <NoAnswer answer={answer} offline={t("approvals.needsConnection")} />}
      {approvals?.total === 0 && (
        <EmptyState icon="done" title={t("approvals.empty")} body={t("approvals.emptyBody")} />
      )}
      {approvals?.items.map((held) => {
        const { title, content } = describeHeld(store, held, approvals);
        const problem = problems[held.id];
        return (
          <Card key={held.id} padded>
            <Text variant="strong">{title}</Text>
            <Text variant="small" ink="muted">
              {joinParts(held.author, formatInstant(held.madeAt, store), t(`approvals.reasons.${held.reason}`))}
            </Text>
            {problem && <Banner tone="danger" icon="alert" label={describeProblem(problem)} />}
            <Lines lines={content} />
            <Row wrap gap={2}>
              <Button
                disabled={busy}
                icon="check"
                label={t("approvals.approve")}
                onPress={() => decideOn("approve", [held.id])}
              />
              <ConfirmedButton
                label={t("approvals.decline")}
                title={t("approvals.declineTitle")}
                body={t("approvals.declineBody")}
                onPress={() => decideOn("decline", [held.id])}
              />
            </Row>
          </Card>
        );
      })}
    </Page>
  );
}
