import { addDays, type Day } from "@rollbook/core/calendar/days";
import type { OlderQuery } from "@rollbook/core/sync/protocol";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import { useEffect, useState } from "react";
import { useConnection, useStore, useToday } from "./use-store";

export type OlderState = "ready" | "loading" | "unavailable";

export function useIsBeyondDevice(date: Day | undefined): boolean {
  const today = useToday();
  return date === undefined || date < addDays(today, -HISTORY_DAYS);
}

/** While `needed`, keeps the sessions that a query names loaded from the server. */
export function useOlderRows(query: OlderQuery, needed: boolean): OlderState {
  const store = useStore();
  const value = JSON.stringify(query);
  const connection = useConnection();
  const [answer, setAnswer] = useState<{ value: string; loaded: boolean }>();
  useEffect(() => {
    if (!needed) return undefined;
    const { loaded, stop } = store.watchOlder(JSON.parse(value));
    let current = true;
    void loaded.then((result) => current && setAnswer({ value, loaded: result }));
    return () => {
      current = false;
      stop();
    };
  }, [store, value, needed]);
  if (!needed) return "ready";
  if (answer?.value !== value) return "loading";
  // A sync that succeeds later fetches what is being watched.
  return answer.loaded || connection === "online" ? "ready" : "unavailable";
}
