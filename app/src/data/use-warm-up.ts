import { useFocusEffect } from "@react-navigation/native";
import type { DataStore } from "@rollbook/core/store/data-store";
import { chunk } from "es-toolkit/array";
import { useCallback, useState } from "react";
import { personSortKey } from "./labels";
import { useStore } from "./use-store";

const PEOPLE_PER_STEP = 2000;
/** Time for a tap to be answered. */
const PAUSE_MS = 30;

function stepsFor(store: DataStore): (() => unknown)[] {
  const people = store.list("beneficiaries");
  if (people.length <= PEOPLE_PER_STEP) return [];
  return [
    () => store.list("enrollments"),
    () => store.list("attendance"),
    ...chunk(people, PEOPLE_PER_STEP).map((some) => () => some.map(personSortKey)),
  ];
}

/**
 * Unpacks a large organization's marks and works out how its people sort, in steps after the first frame.
 * It rests while its screen is covered, so that it never slows a roll call.
 * Says whether that is done, as it is at once for a small one.
 */
export function useWarmUp(): boolean {
  const store = useStore();
  const [steps, setSteps] = useState(() => stepsFor(store));
  useFocusEffect(
    useCallback(() => {
      if (steps.length === 0) return undefined;
      const runFrom = (index: number): void => {
        steps[index]?.();
        if (index < steps.length) timer = setTimeout(runFrom, PAUSE_MS, index + 1);
        else setSteps([]);
      };
      let timer = setTimeout(runFrom, PAUSE_MS, 0);
      return () => clearTimeout(timer);
    }, [steps]),
  );
  return steps.length === 0;
}
