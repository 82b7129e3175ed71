import { partition, uniq } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import type { DataStore } from "../store/data-store";
import type { OnlineApi } from "../sync/online-api";
import type { Queue } from "../sync/queue";
import { mentionsAny } from "../sync/targets";
import { fetchErased } from "./api";
import { describedBy, withoutErased } from "./writes";

type Draft = Record<string, { note?: unknown } | null> & { beneficiaryIds?: string[] };

/** Half a roll call is keyed by person, and half a move lists its people. */
function describedInDraft(draft: Draft | null): string[] {
  return [...Object.keys(draft ?? {}).filter((key) => draft?.[key]?.note), ...(draft?.beneficiaryIds ?? [])];
}

function isKnownUnerased(store: DataStore, id: string): boolean {
  const personId = (store.get("enrollments", id) ?? store.get("followUps", id))?.beneficiaryId ?? id;
  return store.get("beneficiaries", personId)?.erased === false;
}

/**
 * Takes what is personal about the erased out of a device's writes and drafts. The server is asked,
 * because a device hears nothing more of someone who has left its scope.
 */
export async function forgetErased(
  store: DataStore,
  queue: Queue,
  online: OnlineApi,
  update: (change: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const drafts = store.draftKeys("").map((key) => store.draft(key) as Draft);
  const described = uniq([...queue.writes.flatMap(describedBy), ...drafts.flatMap(describedInDraft)]);
  const doubtful = described.filter((id) => !isKnownUnerased(store, id));
  const erasedIds = await fetchErased(online, doubtful);
  if (erasedIds.length === 0) return;

  await update(() => {
    const cleaned = queue.writes
      .filter(({ input }) => mentionsAny(input, erasedIds))
      .map((write) => ({ ...write, input: withoutErased(write, erasedIds) }));
    return queue.change(...partition(cleaned, ({ input }) => input !== undefined));
  });
  for (const key of store.draftKeys("")) {
    if (!mentionsAny(store.draft(key), erasedIds)) continue;
    const rest = omit(store.draft(key) as Draft, erasedIds);
    await store.keepDraft(key, mentionsAny(rest, erasedIds) || Object.keys(rest).length === 0 ? undefined : rest);
  }
}
