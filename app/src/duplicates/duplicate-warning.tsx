import { fullName } from "@rollbook/core/beneficiaries/person";
import { duplicateFinder } from "@rollbook/core/duplicates/duplicates";
import type { Comparable } from "@rollbook/core/duplicates/likeness";
import type { RecordInput } from "@rollbook/core/records/collections";
import type { Visible } from "@rollbook/core/records/entities";
import { is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { pick, pickBy } from "es-toolkit/object";
import type { ReactNode } from "react";
import { useDeferredValue, useMemo } from "react";
import { tellApart } from "../beneficiaries/describe-person";
import { useQuery, useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import type { Action } from "../kit/button";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";

const SHOWN = 2;

function finderIn(store: DataStore): ReturnType<typeof duplicateFinder<Visible<"beneficiaries">>> {
  return duplicateFinder(store.list("beneficiaries", is("deleted", false)));
}

interface Props {
  values: RecordInput<"beneficiaries">;
  /** What can be done with a person who is the one being registered. */
  actionFor(personId: string): Action | undefined;
}

/** Warns, while someone is being registered, of people on this device who look the same. */
export function DuplicateWarning({ values, actionFor }: Props): ReactNode {
  const store = useStore();
  const find = useQuery(finderIn);
  // Typing comes first, and the search follows when there is time.
  const sought = useDeferredValue(
    JSON.stringify(pickBy(pick(values, ["firstName", "lastName", "birthDate", "gender"]), Boolean)),
  );
  const duplicates = useMemo(() => {
    const person = JSON.parse(sought) as Partial<Comparable>;
    return person.firstName?.trim() ? find(person as Comparable) : [];
  }, [find, sought]);
  return duplicates
    .slice(0, SHOWN)
    .map(({ other }) => (
      <Banner
        key={other.id}
        tone="warning"
        icon="copy"
        label={t("duplicates.warning", { person: joinParts(fullName(other), tellApart(store, other)) })}
        action={actionFor(other.id)}
      />
    ));
}
