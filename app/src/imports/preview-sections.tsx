import type { ImportCounts, ImportPreview } from "@rollbook/core/imports/api";
import type { ImportOptions } from "@rollbook/core/imports/options";
import { xor } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useStore } from "../data/use-store";
import { Badge } from "../kit/badge";
import type { Action } from "../kit/button";
import { RowsCard, Section } from "../kit/card";
import { CheckField } from "../kit/check-field";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Column, Row } from "../kit/stack";
import { space } from "../kit/tokens";
import { formatBirthDate, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { columnTitle, describePerson, sayMessage } from "./wording";

export function CountBadges({ counts }: { counts: ImportCounts }): ReactNode {
  const looks = {
    added: ["add", "accent"],
    updated: ["edit", "info"],
    unchanged: ["check", "muted"],
    newGroups: ["groups", "accent"],
    duplicates: ["copy", "warning"],
    refused: ["alert", "danger"],
  } as const;
  const shown = (Object.keys(looks) as (keyof ImportCounts)[]).filter((name) => name === "added" || counts[name] > 0);
  return (
    <Row wrap gap={1} role="status">
      {shown.map((name) => (
        <Badge
          key={name}
          icon={looks[name][0]}
          tone={looks[name][1]}
          label={t(`imports.${name}`, { count: counts[name] })}
        />
      ))}
    </Row>
  );
}

export function SampleSection({ preview: { sample } }: { preview: ImportPreview }): ReactNode {
  if (sample.length === 0) return null;
  return (
    <Section title={t("imports.sample")}>
      <RowsCard>
        {sample.map((person) => (
          <ListRow
            key={person.row}
            title={person.name}
            subtitle={joinParts(formatBirthDate(person.birthDate), person.code, ...person.details)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

export function ProblemsSection({
  preview: { problems },
  download,
}: {
  preview: ImportPreview;
  download: Action;
}): ReactNode {
  const store = useStore();
  if (problems.length === 0) return null;
  return (
    <Section title={t("imports.problems")} note={t("imports.problemsNote")} action={download}>
      <LongRows items={problems} first={5} empty="">
        {(problem) => (
          <ListRow
            key={`${problem.row} ${problem.column} ${problem.code}`}
            title={sayMessage("errors", problem)}
            subtitle={joinParts(
              t("imports.row", { row: problem.row }),
              problem.column && t("imports.column", { column: problem.column }),
              problem.field && columnTitle(store, problem.field),
            )}
          />
        )}
      </LongRows>
    </Section>
  );
}

interface DuplicatesProps {
  preview: ImportPreview;
  importAnyway: ImportOptions["importAnyway"];
  onChange(importAnyway: NonNullable<ImportOptions["importAnyway"]>): void;
}

export function DuplicatesSection({
  preview: { duplicates },
  importAnyway = [],
  onChange,
}: DuplicatesProps): ReactNode {
  if (duplicates.length === 0) return null;
  const everyRow = importAnyway === "all";
  const chosen = everyRow ? duplicates.map(({ row }) => row) : importAnyway;
  return (
    <Section
      title={t("duplicates.title")}
      note={t("imports.duplicatesNote")}
      action={{
        label: t(everyRow ? "imports.importNone" : "imports.importAll"),
        onPress: () => onChange(everyRow ? [] : "all"),
      }}
    >
      <LongRows items={duplicates} first={5} empty="">
        {({ row, person, other, otherRow }) => (
          <Column key={row} style={{ paddingHorizontal: space(4), paddingVertical: space(2) }}>
            <CheckField
              label={joinParts(t("imports.row", { row }), describePerson(person))}
              hint={t("imports.looksLike", {
                other: joinParts(otherRow !== undefined && t("imports.row", { row: otherRow }), describePerson(other)),
              })}
              value={chosen.includes(row)}
              onChange={() => onChange(xor(chosen, [row]))}
            />
          </Column>
        )}
      </LongRows>
    </Section>
  );
}
