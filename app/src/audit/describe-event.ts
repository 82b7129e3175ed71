import { type AccountAudit, TOPIC_OF } from "@rollbook/core/audit/topics";
import type { HistoryEntry } from "@rollbook/core/history/api";
import type { Member } from "@rollbook/core/records/entities";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { DataStore } from "@rollbook/core/store/data-store";
import { nameOf } from "../data/labels";
import { describeEntry } from "../history/describe-entry";
import { memberName } from "../members/use-members";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { SCREENED } from "../navigation/routes";
import { describeValue, fieldLabel, isLabelled } from "../records/describe-values";
import type { WriteDescription } from "../sync/describe-write";

const NAMED = [...SCREENED, "closures", "customFields"] as const;
const FACTS = ["added", "updated", "removed", "rows", "format"] as const;

function factsOf(store: DataStore, values: Record<string, unknown>): WriteDescription["content"] {
  return Object.entries(values).flatMap(([name, value]): WriteDescription["content"] => {
    const fact = FACTS.find((known) => known === name);
    if (fact) return [[t(`audit.facts.${fact}`), String(value)]];
    return isLabelled(name) ? [[fieldLabel(name), describeValue(store, name, value)]] : [];
  });
}

/** A record that is gone goes by its kind. */
function subjectOf(store: DataStore, members: Member[], { entity, recordId }: HistoryEntry): string {
  const member = members.find(({ id }) => id === recordId);
  const name = member
    ? memberName(member)
    : NAMED.map((collection) => nameOf(store, collection, recordId)).find(Boolean);
  return name ?? t(`audit.topics.${TOPIC_OF[entity]}`);
}

/** An entry in words that stand on their own, away from its record. */
export function describeEvent(store: DataStore, members: Member[], entry: HistoryEntry): WriteDescription {
  const { entity, action, changes } = entry;
  if (entity === "signIns") {
    const { event, device } = changes as AccountAudit;
    return { title: t(`audit.events.${event}`), content: device ? [[t("audit.device"), device]] : [] };
  }
  if (entity === "exports") {
    const values = changes.export as { kind?: "everything" | "audit"; list?: RosterKind };
    return { title: t(`audit.exports.${values.kind ?? values.list ?? "report"}`), content: factsOf(store, values) };
  }
  if (entity === "imports") {
    const values = changes.import as { kind: RosterKind };
    return {
      title: t(`audit.imports.${action === "delete" ? "undone" : values.kind}`),
      content: factsOf(store, values),
    };
  }
  const { title, content } = describeEntry(store, entry);
  return { title: joinParts(subjectOf(store, members, entry), title), content };
}
