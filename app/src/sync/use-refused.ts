import type { UnsentWrite } from "@rollbook/core/store/data-store";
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
  useStoreValue(store, () => find()?.id);
  return find() as (UnsentWrite & { input: Input }) | undefined;
}
