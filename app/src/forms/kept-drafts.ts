import type { DataStore } from "@rollbook/core/store/data-store";
import { union } from "es-toolkit/array";
import { cloneDeep } from "es-toolkit/object";
import { snapshot, subscribe } from "valtio";

export type Drafts = Record<string, Record<string, unknown>>;

const PREFIX = "form/";

/** Mirrors a member's unsaved forms in their store, so that a killed app gives them back. Returns how to stop. */
export function keepDraftsIn(store: DataStore, drafts: Drafts): () => void {
  const isOwn = (key: string): boolean => key.startsWith(store.membership.member.id);
  const storedKeys = (): string[] => store.draftKeys(PREFIX).map((key) => key.slice(PREFIX.length));
  for (const key of storedKeys()) drafts[key] ??= cloneDeep(store.draft(PREFIX + key)) as Drafts[string];
  let mirrored = snapshot(drafts);
  return subscribe(drafts, () => {
    const [before, after] = [mirrored, snapshot(drafts)];
    mirrored = after;
    for (const key of union(Object.keys(before), Object.keys(after))) {
      if (!isOwn(key) || before[key] === after[key]) continue;
      // The form itself still holds the text, and saving it reports a full disk.
      store.keepDraft(PREFIX + key, after[key] && JSON.parse(JSON.stringify(after[key]))).catch(() => {});
    }
  });
}
