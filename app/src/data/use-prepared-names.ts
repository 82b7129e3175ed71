import { chunk } from "es-toolkit/array";
import { useEffect } from "react";
import { personSortKey } from "./labels";
import { useStore } from "./use-store";

/** Few enough that a cheap phone still answers a tap in between. */
const PEOPLE_PER_STEP = 1000;
const PAUSE_MS = 40;

/** Works out how people sort while the first screen is being read, so that their list opens without that wait. */
export function usePreparedNames(): void {
  const store = useStore();
  useEffect(() => {
    const steps = chunk(store.list("beneficiaries"), PEOPLE_PER_STEP);
    const timer = setInterval(() => {
      steps.pop()?.forEach(personSortKey);
      if (steps.length === 0) clearInterval(timer);
    }, PAUSE_MS);
    return () => clearInterval(timer);
  }, [store]);
}
