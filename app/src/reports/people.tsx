import type { PeopleList } from "@rollbook/core/reports/lists";
import { SUBSET_NAMES } from "@rollbook/core/reports/participants";
import { type Asked, PEOPLE_ORDERS } from "@rollbook/core/reports/queries";
import type { ReactNode } from "react";
import { useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Page } from "../kit/page";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { Answered } from "./answered";
import { peopleTable } from "./list-tables";
import { MINIMUMS, MinimumFields } from "./minimum-fields";
import { Nothing, PagedTable, ParamChoice } from "./parts";
import type { ReportParams } from "./routes";
import { useReport } from "./use-report";
import { ageText, formatRange, genderName, keyName, minimumText, placeText } from "./wording";

function People({ list, asked }: { list: PeopleList; asked: Asked<"people"> }): ReactNode {
  return (
    <>
      {list.withheld > 0 && (
        <Banner tone="info" icon="members" label={t("reports.withheld", { count: list.withheld })} />
      )}
      {list.total > 1 && (
        <ParamChoice
          param="order"
          label={t("reports.orderBy")}
          value={asked.order ?? PEOPLE_ORDERS[0]}
          choices={PEOPLE_ORDERS}
          labelOf={(order) => t(`reports.orders.${order}`)}
        />
      )}
      {list.total > 0 ? (
        <PagedTable table={peopleTable(list, asked)} list={list} />
      ) : (
        <Nothing text={t("reports.nobodyListed")} />
      )}
    </>
  );
}

export function PeopleTab({ params }: { params: ReportParams }): ReactNode {
  const answer = useReport("people", params);
  return (
    <>
      <MinimumFields params={params} answer={answer} />
      <Answered answer={answer} fields={MINIMUMS}>
        {(list) => <People list={list} asked={params} />}
      </Answered>
    </>
  );
}

/** The people behind one figure. */
export function PeopleScreen(): ReactNode {
  const asked = useParams<Asked<"people">>();
  const store = useStore();
  const answer = useReport("people", asked);
  const { by, key, gender, band } = asked;
  const who = SUBSET_NAMES.find((name) => name === asked.who) ?? "marked";
  const subtitle =
    answer.result &&
    joinParts(
      formatRange(answer.result),
      placeText(store, asked),
      key && store.get("customFields", by)?.label,
      by && key && keyName(by, { key, name: placeText(store, { [`${by}Id`]: key }) || null }),
      gender && genderName(gender),
      band && ageText(band),
      minimumText(asked),
    );
  return (
    <Page title={t(`reports.lists.${who}`)} subtitle={subtitle}>
      <Answered answer={answer}>{(list) => <People list={list} asked={asked} />}</Answered>
    </Page>
  );
}
