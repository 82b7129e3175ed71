import type { CommandName } from "@rollbook/core/commands/registry";
import type { DataStore, UnsentWrite } from "@rollbook/core/store/data-store";
import { useStore, useStoreValue } from "../data/use-store";
import { useParams } from "../navigation/routes";

/** The refused write that this screen was opened to fix, for as long as it needs that. */
export function useRefused<Input>(
  fits: (input: Input) => boolean = () => true,
): (UnsentWrite & { input: Input }) | undefined {
  const store = useStore();
  const { fixing } = useParams<{ fixing?: string }>();
  const find = (): UnsentWrite | undefined =>
    store.status.needsAttention.find(({ id, input }) => id === fixing && fits(input as Input));
  return useStoreValue(store, find) as (UnsentWrite & { input: Input }) | undefined;
}

/** A correction takes the refused write's place, so that what waited on it follows. */
export async function runOrResend(
  store: DataStore,
  write: { name: CommandName; input: object },
  refused: UnsentWrite | undefined,
): Promise<void> {
  // JSON drops a draft's proxies.
  const input = JSON.parse(JSON.stringify(write.input));
  if (refused?.name === write.name) return store.resend(refused.id, input);
  await store.run(write.name, input);
  if (refused) await store.discard(refused.id);
}
