import { searcher } from "@rollbook/core/records/search";
import { FlashList } from "@shopify/flash-list";
import { partition } from "es-toolkit/array";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { t } from "../messages/i18n";
import { type Action, Button } from "./button";
import { Dialog } from "./dialog";
import { LIST_KEYS } from "./keyboard";
import { OPTION_HEIGHT, OptionRow } from "./option-row";
import { SearchBox } from "./search-box";
import { Text } from "./text";
import { useFontScale } from "./text-flow";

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
  const fontScale = useFontScale();
  const choose = (id: string): void => {
    if (!multiple) onClose();
    onChoose(id);
  };
  return (
    <Dialog fixed title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchBox label={t("common.search")} value={query} onChange={setQuery} />}
      {found.length === 0 && <Text ink="muted">{t(query ? "common.noMatch" : "common.nothingToChoose")}</Text>}
      <View
        {...LIST_KEYS.frame}
        role={multiple ? "group" : "radiogroup"}
        aria-label={title}
        style={{ height: Math.min(options.length, 6.5) * OPTION_HEIGHT * fontScale, flexShrink: 1 }}
      >
        <FlashList
          {...LIST_KEYS.list}
          data={found}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { id, label, detail } }) => (
            <OptionRow
              label={label}
              detail={detail}
              chosen={chosenIds.includes(id)}
              multiple={multiple}
              onPress={() => choose(id)}
            />
          )}
        />
      </View>
      {children}
      {create && <Button {...create} />}
      {finish && <Button kind="primary" {...finish} />}
    </Dialog>
  );
}
