import { partition, uniq } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import type { DataStore } from "../store/data-store";
import type { OnlineApi } from "../sync/online-api";
import type { Queue } from "../sync/queue";
import { mentionsAny } from "../sync/targets";
import { fetchErased } from "./api";
import { describedBy, withoutErased } from "./writes";

type Draft = Record<string, { note?: unknown } | null> & { beneficiaryIds?: string[] };

/** Half a roll call has notes by person. Half a move lists its people, or has one in its key. */
function describedInDraft(store: DataStore, key: string): string[] {
  const draft = (store.draft(key) ?? {}) as Draft;
  return [
    ...Object.keys(draft).filter((personId) => draft[personId]?.note),
    ...(draft.beneficiaryIds ?? []),
    ...key.split("/").filter((part) => store.get("beneficiaries", part)),
  ];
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
  const inDrafts = store.draftKeys("").flatMap((key) => describedInDraft(store, key));
  const described = uniq([...queue.writes.flatMap(describedBy), ...inDrafts]);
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
    if (!mentionsAny([key, store.draft(key)], erasedIds)) continue;
    const rest = omit(store.draft(key) as Draft, erasedIds);
    const isWorthKeeping = Object.keys(rest).length > 0 && !mentionsAny([key, rest], erasedIds);
    await store.keepDraft(key, isWorthKeeping ? rest : undefined);
  }
}
