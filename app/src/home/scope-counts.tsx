import { is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { useQuery } from "../data/use-store";
import { Card } from "../kit/card";
import { Cell, Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { formatCount } from "../messages/format";
import { t } from "../messages/i18n";

function countScope(store: DataStore): Record<"projects" | "centers" | "beneficiaries", number> {
  const isManager = store.membership.member.role === "project_manager";
  // A Project manager knows every center's name, in order to link one. Only the linked ones are theirs.
  const isOwn = (centerId: string): boolean =>
    !isManager || store.list("projectCenters", is("centerId", centerId)).length > 0;
  return {
    projects: store.list("projects").filter(({ status }) => status !== "archived").length,
    centers: store.list("centers", is("archived", false)).filter(({ id }) => isOwn(id)).length,
    beneficiaries: store.list("beneficiaries", is("deleted", false)).length,
  };
}

export function ScopeCounts({ sessionsToday }: { sessionsToday: number }): ReactNode {
  const { projects, centers, beneficiaries } = useQuery(countScope);
  const counts = [
    [t("projects.title"), projects],
    [t("centers.title"), centers],
    [t("beneficiaries.title"), beneficiaries],
    [t("home.sessionsToday"), sessionsToday],
  ] as const;
  return (
    <Card padded>
      <Row wrap gap={4}>
        {counts.map(([label, count]) => (
          <Cell key={label} minWidth={110}>
            <Column accessible role="group" aria-label={`${label}: ${formatCount(count)}`}>
              <Text variant="small" ink="muted">
                {label}
              </Text>
              <Text variant="title">{formatCount(count)}</Text>
            </Column>
          </Cell>
        ))}
      </Row>
    </Card>
  );
}
