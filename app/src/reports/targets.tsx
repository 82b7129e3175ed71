import type { ReactNode } from "react";
import { Card, Section } from "../kit/card";
import { ProgressBar } from "../kit/progress-bar";
import { Cell, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { space } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { formatDay } from "../messages/format";
import { t } from "../messages/i18n";
import { toPeople, toSessions, useOpenLink } from "./links";
import type { Filters } from "./routes";
import { useReport } from "./use-report";
import { progressOf } from "./wording";

/** Shows nothing unless a project has a target that the reader may see. */
export function Targets({ filters }: { filters: Filters }): ReactNode {
  const { result } = useReport("targets", filters);
  const open = useOpenLink();
  if (!result?.projects.length) return null;
  const { to, projects } = result;
  return (
    <Section title={t("reports.targets.title")} note={t("reports.targets.method", { day: formatDay(to) })}>
      {projects.map((project) => {
        const toDate = { projectId: project.projectId, period: "toDate", to };
        const links = { reach: toPeople({ ...toDate, who: "reached" }), rate: toSessions(toDate) };
        return (
          <Card key={project.projectId} padded>
            {!filters.projectId && <Text variant="strong">{project.name}</Text>}
            <Row wrap style={{ columnGap: space(6) }}>
              {progressOf(project).map(({ of, ...progress }) => (
                <Cell key={of} minWidth={260}>
                  <Touchable label={`${progress.label}: ${progress.valueText}`} onPress={() => open(links[of])}>
                    <ProgressBar {...progress} />
                  </Touchable>
                </Cell>
              ))}
            </Row>
            {project.partial && (
              <Text variant="small" ink="muted">
                {t("reports.targets.partial")}
              </Text>
            )}
          </Card>
        );
      })}
    </Section>
  );
}
