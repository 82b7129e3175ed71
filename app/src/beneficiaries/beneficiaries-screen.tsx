import { EVERYTHING } from "@rollbook/core/records/filter";
import { compact } from "es-toolkit/array";
import type { ReactNode } from "react";
import { codeOf, DELETED, WITHDRAWN } from "../data/labels";
import { useCan, useStore } from "../data/use-store";
import type { Action } from "../kit/button";
import { formatBirthDate } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { CollectionPage } from "../records/collection-page";
import { groupsOf } from "./describe-person";

export function BeneficiariesScreen(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const can = useCan();
  const tools = compact<Action | false>([
    can("imports.browse") && {
      icon: "spreadsheet",
      label: t("imports.open"),
      onPress: () => navigator.push("beneficiaries.import"),
    },
    can("beneficiaries.merge") && {
      icon: "copy",
      label: t("duplicates.open"),
      onPress: () => navigator.push("beneficiaries.duplicates"),
    },
  ]);
  const views = [
    { label: t("beneficiaries.current"), filter: EVERYTHING },
    { label: t("beneficiaries.deleted"), filter: DELETED },
    { label: t("beneficiaries.withdrawn"), filter: WITHDRAWN },
  ];
  return (
    <CollectionPage
      collection="beneficiaries"
      searchLabel={t("beneficiaries.search")}
      tools={tools}
      views={can("beneficiaries.delete") ? views : undefined}
      columns={[
        { title: t("fields.code"), text: codeOf },
        { title: t("fields.birthDate"), text: ({ birthDate }) => formatBirthDate(birthDate), wideOnly: true },
        {
          title: t("fields.gender"),
          text: ({ gender }) => gender && t(`beneficiaries.genders.${gender}`),
          wideOnly: true,
        },
        { title: t("fields.groupIds"), text: ({ id }) => groupsOf(store, id), share: 1.4 },
      ]}
    />
  );
}
