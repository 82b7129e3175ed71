import { fullName } from "@rollbook/core/beneficiaries/person";
import { duplicatesWithin } from "@rollbook/core/duplicates/duplicates";
import { rankOf } from "@rollbook/core/duplicates/likeness";
import type { Visible } from "@rollbook/core/records/entities";
import { is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { sortBy, uniq } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useEffect, useState } from "react";
import { tellApart } from "../beneficiaries/describe-person";
import { useQuery, useStore } from "../data/use-store";
import { EmptyState, Loading } from "../kit/empty-state";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Page } from "../kit/page";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";

type Person = Visible<"beneficiaries">;

function findPairs(store: DataStore): [string, string][] {
  const people = sortBy(store.list("beneficiaries", is("deleted", false)), [({ code }) => code?.padStart(12) ?? "~"]);
  return sortBy(duplicatesWithin(people), [({ likeness }) => rankOf(likeness)]).map(({ person, other }) => [
    other.id,
    person.id,
  ]);
}

function stillOpen(store: DataStore, pairs: [string, string][] | undefined): [Person, Person][] {
  return (pairs ?? []).flatMap(([oneId, otherId]) => {
    const [one, other] = [store.get("beneficiaries", oneId), store.get("beneficiaries", otherId)];
    const settled =
      !one ||
      !other ||
      one.deleted ||
      other.deleted ||
      one.distinctFrom?.includes(otherId) ||
      other.distinctFrom?.includes(oneId);
    return settled ? [] : [[one, other] as [Person, Person]];
  });
}

export function DuplicatesScreen(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const [pairs, setPairs] = useState<[string, string][]>();
  // Among thousands of people the search takes a moment, so it runs once, after the screen has opened.
  useEffect(() => {
    const timer = setTimeout(() => setPairs(findPairs(store)), 50);
    return () => clearTimeout(timer);
  }, [store]);
  const open = useQuery(stillOpen, pairs);
  return (
    <Page narrow title={t("duplicates.title")} subtitle={pairs && t("duplicates.count", { count: open.length })}>
      {!pairs && <Loading />}
      {pairs && open.length === 0 && <EmptyState icon="done" title={t("duplicates.none")} />}
      {open.length > 0 && (
        <LongRows items={open} first={30} empty="">
          {([one, other]) => (
            <ListRow
              key={one.id + other.id}
              title={uniq([one, other].map(fullName)).join(" / ")}
              subtitle={[one, other].map((person) => tellApart(store, person)).join("\n")}
              onPress={() => navigator.push("beneficiaries.merge", { id: one.id, otherId: other.id })}
            />
          )}
        </LongRows>
      )}
    </Page>
  );
}
