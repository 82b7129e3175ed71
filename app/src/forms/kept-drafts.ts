import type { DataStore } from "@rollbook/core/store/data-store";
import { union } from "es-toolkit/array";
import { cloneDeep } from "es-toolkit/object";
import { snapshot, subscribe } from "valtio";

export type Drafts = Record<string, Record<string, unknown>>;

const PREFIX = "form/";

/** `about` is the kind of form and then its record's id, by which a draft goes when its person does. */
export function draftKeyOf({ membership }: DataStore, ...about: (string | undefined)[]): string {
  return [membership.member.id, ...about].join("/");
}

/** No screen could open such a draft again, and what it says about a child must not stay behind. */
function isAboutSomeoneGone(store: DataStore, key: string): boolean {
  const [, collection, id] = key.split("/");
  if (!id || (collection !== "beneficiaries" && collection !== "followUps")) return false;
  const person = store.get("beneficiaries", store.get("followUps", id)?.beneficiaryId ?? id);
  return person?.notes === undefined || person.deleted;
}

/** Mirrors a member's unsaved forms in their store, so that a killed app gives them back. Returns how to stop. */
export function keepDraftsIn(store: DataStore, drafts: Drafts): () => void {
  const isOwn = (key: string): boolean => key.startsWith(store.membership.member.id);
  const storedKeys = (): string[] => store.draftKeys(PREFIX).map((key) => key.slice(PREFIX.length));
  for (const key of storedKeys()) drafts[key] ??= cloneDeep(store.draft(PREFIX + key)) as Drafts[string];
  let mirrored = snapshot(drafts);
  const stopPruning = store.subscribe(() => {
    if (store.status.complete)
      for (const key of Object.keys(drafts)) if (isOwn(key) && isAboutSomeoneGone(store, key)) delete drafts[key];
  });
  const stopMirroring = subscribe(drafts, () => {
    const [before, after] = [mirrored, snapshot(drafts)];
    mirrored = after;
    for (const key of union(Object.keys(before), Object.keys(after))) {
      if (!isOwn(key) || before[key] === after[key]) continue;
      // The form itself still holds the text, and saving it reports a full disk.
      store.keepDraft(PREFIX + key, after[key] && JSON.parse(JSON.stringify(after[key]))).catch(() => {});
    }
  });
  return () => {
    stopPruning();
    stopMirroring();
  };
}
