import type { ReactNode } from "react";
import { NoAnswer } from "../data/no-answer";
import type { Answer } from "../data/use-online";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";
import { fieldErrorsOf } from "./use-report";

interface Props<Result> {
  answer: Answer<Result>;
  /** The fields on the screen, which show their own errors. */
  fields?: readonly string[];
  children(result: Result): ReactNode;
}

/** A report's part once it has loaded. It dims while the next one is fetched. */
export function Answered<Result>({ answer, fields = [], children: render }: Props<Result>): ReactNode {
  const { result, loading } = answer;
  if (fieldErrorsOf(answer).some(({ field }) => fields.includes(field))) return null;
  if (!result) return <NoAnswer answer={answer} offline={t("reports.needsConnection")} />;
  return (
    <Column gap={5} aria-busy={loading} style={{ opacity: loading ? 0.5 : 1 }}>
      {render(result)}
    </Column>
  );
}
