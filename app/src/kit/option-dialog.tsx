import { searcher } from "@rollbook/core/records/search";
import { FlashList } from "@shopify/flash-list";
import { partition } from "es-toolkit/array";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { t } from "../messages/i18n";
import { type Action, Button } from "./button";
import { CheckMark } from "./check-field";
import { Dialog } from "./dialog";
import { SearchBox } from "./search-box";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { RADIUS, space } from "./tokens";
import { Touchable } from "./touchable";

export interface Option {
  id: string;
  label: string;
  detail?: string | undefined;
}

interface Props {
  title: string;
  options: readonly Option[];
  chosenIds: readonly string[];
  /** Given when several may be chosen. Without it, a choice closes the dialog. */
  finish?: Action | undefined;
  onChoose(id: string): void;
  onClose(): void;
  /** Leads to what the list lacks. */
  create?: Action | undefined;
  /** Stands below the list. */
  children?: ReactNode;
}

const SEARCH_FROM = 8;
const ROW_HEIGHT = space(14);

export function OptionDialog({
  title,
  options,
  chosenIds,
  finish,
  onChoose,
  onClose,
  create,
  children,
}: Props): ReactNode {
  const [query, setQuery] = useState("");
  // What was chosen on opening comes first, and stays put while the choice changes.
  const [chosenAtFirst] = useState(chosenIds);
  const search = useMemo(
    () =>
      searcher(
        partition(options, ({ id }) => !id || chosenAtFirst.includes(id)).flat(),
        ({ label, detail = "" }) => `${label} ${detail}`,
      ),
    [options, chosenAtFirst],
  );
  const multiple = finish !== undefined;
  const found = search(query);
  const { fontScale } = useWindowDimensions();
  const choose = (id: string): void => {
    if (!multiple) onClose();
    onChoose(id);
  };
  return (
    <Dialog title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchBox label={t("common.search")} value={query} onChange={setQuery} />}
      {found.length === 0 && <Text ink="muted">{t(query ? "common.noMatch" : "common.nothingToChoose")}</Text>}
      <View style={{ height: Math.min(options.length, 6.5) * ROW_HEIGHT * fontScale, flexShrink: 1 }}>
        <FlashList
          data={found}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { id, label, detail } }) => (
            <Touchable
              role={multiple ? "checkbox" : "radio"}
              aria-checked={chosenIds.includes(id)}
              label={detail ? `${label}, ${detail}` : label}
              onPress={() => choose(id)}
              style={{
                minHeight: ROW_HEIGHT,
                paddingHorizontal: space(2),
                borderRadius: RADIUS.control,
                outlineOffset: -2,
              }}
            >
              <Row gap={3}>
                <CheckMark checked={chosenIds.includes(id)} round={!multiple} />
                <Column grow>
                  <Text>{label}</Text>
                  {detail ? (
                    <Text variant="small" ink="muted">
                      {detail}
                    </Text>
                  ) : null}
                </Column>
              </Row>
            </Touchable>
          )}
        />
      </View>
      {children}
      {create && <Button {...create} />}
      {finish && <Button kind="primary" {...finish} />}
    </Dialog>
  );
}
