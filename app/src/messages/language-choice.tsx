import { LANGUAGES, type Language } from "@rollbook/core/languages/languages";
import { type ReactNode, use, useState } from "react";
import { Button } from "../kit/button";
import { Dialog } from "../kit/dialog";
import { Icon } from "../kit/icon";
import { ListRow } from "../kit/list-row";
import { OptionRow } from "../kit/option-row";
import { Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { i18n, t } from "./i18n";
import { LanguageContext } from "./language-provider";
import { showFailure } from "./outcomes";

/** Each in its own words, so that it can be found from any other. */
const NAMES: Record<Language, string> = { en: "English", ar: "العربية", fr: "Français", es: "Español" };

const currentName = (): string => NAMES[i18n.resolvedLanguage as Language];

function useLanguageDialog(): { open(): void; dialog: ReactNode } {
  const { chosen, choose } = use(LanguageContext);
  const [isOpen, setOpen] = useState(false);
  const option = (language: Language | undefined, label: string): ReactNode => {
    const pick = (): void => {
      setOpen(false);
      choose(language).catch(() => showFailure(t("language.failed")));
    };
    return <OptionRow key={label} label={label} chosen={language === chosen} onPress={pick} />;
  };
  const dialog = isOpen && (
    <Dialog title={t("language.title")} onClose={() => setOpen(false)}>
      <Column role="radiogroup" aria-label={t("language.title")}>
        {option(undefined, t("language.device"))}
        {LANGUAGES.map((language) => option(language, NAMES[language]))}
      </Column>
    </Dialog>
  );
  return { open: () => setOpen(true), dialog };
}

/** For the screens that come before Profile can be reached. */
export function LanguageButton(): ReactNode {
  const { open, dialog } = useLanguageDialog();
  return (
    <Row style={{ justifyContent: "center" }}>
      <Button kind="quiet" icon="language" label={currentName()} onPress={open} />
      {dialog}
    </Row>
  );
}

export function LanguageRow(): ReactNode {
  const { open, dialog } = useLanguageDialog();
  const current = (
    <Row gap={2}>
      <Icon name="language" size={18} />
      <Text ink="muted">{currentName()}</Text>
    </Row>
  );
  return (
    <>
      <ListRow title={t("language.title")} trailing={current} trailingLabel={currentName()} onPress={open} />
      {dialog}
    </>
  );
}
