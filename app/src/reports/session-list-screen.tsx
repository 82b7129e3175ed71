import { fullName } from "@rollbook/core/beneficiaries/person";
import { SESSION_STATES } from "@rollbook/core/reports/attendance";
import type { Asked } from "@rollbook/core/reports/queries";
import type { ReactNode } from "react";
import { useStore } from "../data/use-store";
import { Page } from "../kit/page";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { useRecordActions } from "../records/use-record-actions";
import { Answered } from "./answered";
import { sessionTable } from "./list-tables";
import { Nothing, PagedTable } from "./parts";
import { useReport } from "./use-report";
import { formatRange, placeText } from "./wording";

/** The sessions behind one figure, or one person's marks. */
export function SessionListScreen(): ReactNode {
  const asked = useParams<Asked<"sessions">>();
  const actions = useRecordActions();
  const answer = useReport("sessions", asked);
  const state = SESSION_STATES.find((name) => name === asked.state) ?? "held";
  const title = t(`reports.lists.${state}`);
  const person = answer.result?.person;
  const openPerson = person && actions.open("beneficiaries", person.beneficiaryId);
  return (
    <Page
      title={person ? fullName(person) : title}
      tabTitle={title}
      subtitle={joinParts(
        person?.code,
        answer.result && formatRange(answer.result),
        placeText(useStore(), asked),
        asked.ungrouped && t("reports.noGroup"),
      )}
      action={openPerson ? { icon: "beneficiaries", label: t("reports.openRecord"), onPress: openPerson } : undefined}
    >
      <Answered answer={answer}>
        {(list) =>
          list.total > 0 ? (
            <PagedTable table={sessionTable(list, title, state === "held")} list={list} />
          ) : (
            <Nothing text={t("reports.noSessions")} />
          )
        }
      </Answered>
    </Page>
  );
}
