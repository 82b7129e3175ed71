import { is, not } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { useState } from "react";
import { useCan, useStore } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import { Button } from "../kit/button";
import type { Option } from "../kit/option-dialog";
import { OptionDialog } from "../kit/option-dialog";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";

/** For a duplicate that the search did not find, such as a name written in two scripts. */
export function MergeButton({ id }: { id: string }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const [options, setOptions] = useState<Option[]>();
  if (!useCan()("beneficiaries.merge")) return null;
  return (
    <>
      <Button
        kind="quiet"
        icon="copy"
        label={t("duplicates.mergeWith")}
        onPress={() => setOptions(optionsFrom(store, "beneficiaries", not(is("id", id))))}
      />
      {options && (
        <OptionDialog
          title={t("duplicates.mergeWith")}
          options={options}
          chosenIds={[]}
          onChoose={(otherId) => navigator.push("beneficiaries.merge", { id, otherId })}
          onClose={() => setOptions(undefined)}
        />
      )}
    </>
  );
}
