import type { ReactNode } from "react";
import { namesOf } from "../data/labels";
import { linkedIds } from "../data/links";
import { useStore } from "../data/use-store";
import { formatBirthDate } from "../messages/format";
import { t } from "../messages/i18n";
import { CollectionPage } from "../records/collection-page";

export function BeneficiariesScreen(): ReactNode {
  const store = useStore();
  const groupsOf = ({ id }: { id: string }): string =>
    namesOf(store, "groups", linkedIds(store, "beneficiaries", id, "groupIds"));
  return (
    <CollectionPage
      collection="beneficiaries"
      searchLabel={t("beneficiaries.search")}
      columns={[
        { title: t("fields.code"), text: ({ code }) => code ?? t("beneficiaries.codePending") },
        { title: t("fields.birthDate"), text: ({ birthDate }) => formatBirthDate(birthDate), wideOnly: true },
        {
          title: t("fields.gender"),
          text: ({ gender }) => gender && t(`beneficiaries.genders.${gender}`),
          wideOnly: true,
        },
        { title: t("fields.groupIds"), text: groupsOf, share: 1.4 },
      ]}
    />
  );
}
