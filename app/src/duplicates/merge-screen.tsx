import { customValuesOf } from "@rollbook/core/custom-fields/values";
import { isBlank, MERGED_FIELDS } from "@rollbook/core/duplicates/merge";
import type { Visible } from "@rollbook/core/records/entities";
import type { DataStore } from "@rollbook/core/store/data-store";
import { union, without } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useState } from "react";
import { groupsOf } from "../beneficiaries/describe-person";
import { customFieldsIn, describeCustomValue } from "../custom-fields/definitions";
import { codeOf } from "../data/labels";
import { useOnline } from "../data/use-online";
import { useRecord, useStore } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { useForm } from "../forms/use-form";
import { Card, Divider } from "../kit/card";
import { CheckMark } from "../kit/check-field";
import { ConfirmDialog } from "../kit/dialog";
import { arrowKeys } from "../kit/keyboard";
import { Cell, Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { useColors } from "../kit/theme";
import { RADIUS, space } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { t } from "../messages/i18n";
import { showDone } from "../messages/outcomes";
import type { Routes } from "../navigation/routes";
import { useNavigator, useParams } from "../navigation/routes";
import { Portrait, usePhoto } from "../photos/portrait";
import { describeValue, fieldLabel } from "../records/describe-values";
import { MissingRecord } from "../records/missing-record";

type Person = Visible<"beneficiaries">;

const CHARACTER_WIDTH = 10;

interface Comparison {
  /** A field's name, or a custom field's id. */
  key: string;
  label: string;
  texts: [string | undefined, string | undefined];
}

function compareFields(store: DataStore, pair: [Person, Person]): Comparison[] {
  const both = (textOf: (person: Person) => string | undefined): Comparison["texts"] => [
    textOf(pair[0]),
    textOf(pair[1]),
  ];
  return [
    ...MERGED_FIELDS.map((key) => ({
      key,
      label: fieldLabel(key),
      texts: both((person) =>
        isBlank(person[key])
          ? undefined
          : key === "photoPath"
            ? t("duplicates.photoOf", { code: person.code ?? "" })
            : describeValue(store, key, person[key]),
      ),
    })),
    ...customFieldsIn(store).map((definition) => ({
      key: definition.id,
      label: definition.label,
      texts: both((person) => describeCustomValue(definition, customValuesOf(person)[definition.id])),
    })),
  ].filter(({ texts }) => texts.some(Boolean));
}

function Heading({ person }: { person: Person }): ReactNode {
  const store = useStore();
  return (
    <Column grow gap={1}>
      <Portrait jpeg={usePhoto(person)} />
      <Text variant="strong">{codeOf(person)}</Text>
      <Text variant="small" ink="muted">
        {groupsOf(store, person.id) || t("beneficiaries.noGroups")}
      </Text>
    </Column>
  );
}

function ComparisonRow({
  comparison: { label, texts },
  side,
  onChoose,
}: {
  comparison: Comparison;
  side: number;
  onChoose(side: number): void;
}): ReactNode {
  const { accent, accentSoft, outline, surface } = useColors();
  const differ = texts.every(Boolean) && texts[0] !== texts[1];
  // Where a phone number or a long word would not fit in half the width, the two stand one above the other.
  const longestWord = Math.max(
    ...texts
      .join(" ")
      .split(" ")
      .map((word) => word.length),
  );
  const minWidth = longestWord * CHARACTER_WIDTH + (differ ? space(13) : 0);
  return (
    <Column gap={1} role={differ ? "radiogroup" : "group"} aria-label={label}>
      <Text variant="small" ink="muted">
        {label}
      </Text>
      <Row wrap gap={2} {...arrowKeys({ picks: true })}>
        {([0, 1] as const).map((each) => (
          <Cell key={each} minWidth={minWidth}>
            {differ ? (
              <Touchable
                role="radio"
                aria-checked={side === each}
                tabStop={side === each}
                label={String(texts[each])}
                onPress={() => onChoose(each)}
                fill={side === each ? accentSoft : surface}
                style={{
                  flexGrow: 1,
                  padding: space(2),
                  borderWidth: 1,
                  borderColor: side === each ? accent : outline,
                  borderRadius: RADIUS.control,
                }}
              >
                <Row gap={2}>
                  <CheckMark round checked={side === each} />
                  <Text>{texts[each]}</Text>
                </Row>
              </Touchable>
            ) : (
              <Text>{texts[each] ?? t("common.notSet")}</Text>
            )}
          </Cell>
        ))}
      </Row>
    </Column>
  );
}

export function MergeScreen(): ReactNode {
  const store = useStore();
  const online = useOnline();
  const navigator = useNavigator();
  const { id, otherId } = useParams<Routes["beneficiaries.merge"]>();
  const [kept, other] = [useRecord("beneficiaries", id), useRecord("beneficiaries", otherId)];
  const otherHasFullDate = other?.birthDate?.startsWith(`${kept?.birthDate}-`);
  const form = useForm<{ take: string[] }>({ defaults: () => ({ take: otherHasFullDate ? ["birthDate"] : [] }) });
  const [asking, setAsking] = useState(false);
  if (!kept || !other) return <MissingRecord />;
  const { take } = form.values;
  const finish = async (save: () => Promise<unknown>): Promise<void> => {
    if (await form.submit(save)) navigator.goBack();
  };
  const merge = async (): Promise<void> => {
    // Either record may still be waiting to be sent.
    await store.sync();
    await online.mergePeople(id, { otherId, take });
    await store.sync();
    showDone(t("duplicates.merged"));
  };
  const distinct = {
    label: t("duplicates.distinct"),
    onPress: () => finish(() => store.run("beneficiaries.markDistinct", { id, values: { otherId } })),
  };
  return (
    <FormPage
      title={t("duplicates.compare")}
      form={form}
      submit={{ label: t("duplicates.merge"), onPress: () => setAsking(true) }}
      alternative={distinct}
    >
      <Text ink="muted">{t("duplicates.mergeNote")}</Text>
      <Card padded>
        <Row gap={2} style={{ alignItems: "flex-start" }}>
          <Heading person={kept} />
          <Heading person={other} />
        </Row>
        <Divider />
        {compareFields(store, [kept, other]).map((comparison) => (
          <ComparisonRow
            key={comparison.key}
            comparison={comparison}
            side={take.includes(comparison.key) ? 1 : 0}
            onChoose={(side) =>
              form.set({ take: side ? union(take, [comparison.key]) : without(take, comparison.key) })
            }
          />
        ))}
      </Card>
      {asking && (
        <ConfirmDialog
          title={t("duplicates.mergeTitle", { other: other.code ?? "", kept: kept.code ?? "" })}
          body={t("duplicates.mergeBody")}
          label={t("duplicates.merge")}
          keepLabel={t("duplicates.keepBoth")}
          onPress={() => finish(merge)}
          onClose={() => setAsking(false)}
        />
      )}
    </FormPage>
  );
}
