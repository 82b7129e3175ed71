import { isProblem } from "@rollbook/core/problems/problem";
import type { ReactNode } from "react";
import { EmptyState, Loading } from "../kit/empty-state";
import { t } from "../messages/i18n";
import { errorMessage } from "../messages/problems";
import type { Answer } from "./use-online";

/** What stands in for an answer from the server until there is one. */
export function NoAnswer({ answer, offline }: { answer: Answer<unknown>; offline: string }): ReactNode {
  if (answer.loading) return <Loading />;
  const unreachable = isProblem(answer.error, "unreachable");
  return (
    <EmptyState
      icon={unreachable ? "offline" : "alert"}
      title={unreachable ? offline : errorMessage(answer.error)}
      action={{ label: t("common.retry"), onPress: answer.retry }}
    />
  );
}
