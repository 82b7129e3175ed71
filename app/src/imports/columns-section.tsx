import type { ImportPreview } from "@rollbook/core/imports/api";
import type { RosterAnswers } from "@rollbook/core/rosters/answers";
import type { RosterField, RosterKind } from "@rollbook/core/rosters/fields";
import { mappableFields } from "@rollbook/core/rosters/fields";
import type { RosterColumn } from "@rollbook/core/rosters/roster";
import type { ReactNode } from "react";
import { useState } from "react";
import { customFieldsIn } from "../custom-fields/definitions";
import { useStore } from "../data/use-store";
import type { Status } from "../kit/badge";
import { Button } from "../kit/button";
import { Card, Section } from "../kit/card";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { OptionDialog } from "../kit/option-dialog";
import { PickerField } from "../kit/picker-field";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { columnTitle, sayMessage } from "./wording";

const SAMPLE_LENGTH = 30;

interface Props {
  kind: RosterKind;
  preview: ImportPreview;
  onAnswer(answer: RosterAnswers): void;
}

export function Questions({ preview, onAnswer }: Omit<Props, "kind">): ReactNode {
  return preview.questions.map((question) => (
    <Card key={question.message} padded>
      <Text variant="strong">{sayMessage("questions", question)}</Text>
      <Row wrap gap={2}>
        {question.choices.map((choice) => (
          <Button
            key={JSON.stringify(choice.answer)}
            label={sayMessage("choices", choice)}
            onPress={() => onAnswer(choice.answer)}
          />
        ))}
      </Row>
    </Card>
  ));
}

/** What each column was taken for. Any of them can be taken for something else. */
export function ColumnsSection({ kind, preview: { columns, sheets, sheet }, onAnswer }: Props): ReactNode {
  const store = useStore();
  const [remapping, setRemapping] = useState<RosterColumn>();
  const custom = kind === "beneficiaries" ? customFieldsIn(store).filter(({ archived }) => !archived) : [];
  const options = [
    { id: "", label: t("imports.leaveOut") },
    ...mappableFields(kind, custom).map((id) => ({ id, label: columnTitle(store, id) })),
  ];
  const nameOfColumn = ({ column, title }: RosterColumn): string => title || t("imports.column", { column });
  return (
    <Section title={t("imports.columns")} note={t("imports.columnsNote")}>
      {sheets.length > 1 && sheet && (
        <PickerField
          label={t("imports.sheet")}
          value={sheet}
          options={sheets.map((name) => ({ id: name, label: name }))}
          onChange={(chosen) => onAnswer({ sheet: chosen })}
        />
      )}
      <LongRows items={columns} first={20} empty="">
        {(column) => {
          const status: Status = column.field
            ? { icon: "check", tone: "accent", label: columnTitle(store, column.field) }
            : { icon: "cancelled", tone: "muted", label: t("imports.leftOut") };
          return (
            <ListRow
              key={column.column}
              title={nameOfColumn(column)}
              subtitle={joinParts(...column.samples.slice(0, 2).map((sample) => sample.slice(0, SAMPLE_LENGTH)))}
              status={status}
              onPress={() => setRemapping(column)}
            />
          );
        }}
      </LongRows>
      {remapping && (
        <OptionDialog
          title={nameOfColumn(remapping)}
          options={options}
          chosenIds={[remapping.field ?? ""]}
          onChoose={(id) => onAnswer({ columns: { [remapping.column]: (id || null) as RosterField | null } })}
          onClose={() => setRemapping(undefined)}
        />
      )}
    </Section>
  );
}
