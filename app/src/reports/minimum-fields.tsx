import type { ReactNode } from "react";
import type { Answer } from "../data/use-online";
import { Cell, Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { WIDTH } from "../kit/tokens";
import { t } from "../messages/i18n";
import { useSetParams } from "./parts";
import type { ReportParams } from "./routes";
import { errorAt } from "./use-report";

export const MINIMUMS = ["minRate", "minSessions"] as const;

export function MinimumFields({ params, answer }: { params: ReportParams; answer: Answer<unknown> }): ReactNode {
  const setParams = useSetParams();
  return (
    <Column gap={1} style={{ maxWidth: WIDTH.dialog }}>
      <Row wrap gap={3}>
        {MINIMUMS.map((name) => (
          <Cell key={name} minWidth={150}>
            <TextField
              kind="number"
              label={t(`reports.${name}`)}
              value={params[name]}
              error={errorAt(name, answer)}
              onChange={(typed) => setParams({ [name]: typed || undefined })}
            />
          </Cell>
        ))}
      </Row>
      <Text variant="small" ink="muted">
        {t("reports.minimumHint")}
      </Text>
    </Column>
  );
}
