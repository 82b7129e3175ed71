import type { ReactNode } from "react";
import { useCan } from "../data/use-store";
import { Button } from "../kit/button";
import { t } from "../messages/i18n";
import type { Routes } from "../navigation/routes";
import { useNavigator } from "../navigation/routes";

export function HistoryButton({ collection, id }: Routes["history"]): ReactNode {
  const navigator = useNavigator();
  if (!useCan()("history.browse")) return null;
  return (
    <Button
      kind="quiet"
      icon="history"
      label={t("history.title")}
      onPress={() => navigator.push("history", { collection, id })}
    />
  );
}
