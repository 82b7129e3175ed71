import { useIsFocused } from "@react-navigation/native";
import { isProblem } from "@rollbook/core/problems/problem";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { useEffect, useMemo, useState } from "react";
import { useAccount } from "../accounts/use-account";
import { useConnection, useStore } from "./use-store";

/** While changes are coming in, an answer on screen follows them at this pace. */
const REFRESH_MS = 3000;

export function useOnline(): OnlineApi {
  const { backend } = useAccount();
  const store = useStore();
  return useMemo(() => backend.online(store.membership), [backend, store]);
}

export interface Answer<Result> {
  /** The last one that loaded, which stays on screen while the next is fetched. */
  result?: Result | undefined;
  /** The same, but it also stays when the server is out of reach: for a screen that may be showing a one-time code. */
  kept?: Result | undefined;
  error?: unknown;
  loading: boolean;
  retry(): void;
}

/** Asks the server while the screen is in front, and again when the data changes. `ask` must be a function of the module. */
export function useAnswer<Question, Result>(
  ask: (online: OnlineApi, question: Question) => Promise<Result>,
  question: Question,
): Answer<Result> {
  const online = useOnline();
  const store = useStore();
  const focused = useIsFocused();
  const connected = useConnection() !== "offline";
  const [state, setState] = useState<Pick<Answer<Result>, "result" | "kept" | "error"> & { answers?: string }>({});
  const [attempts, setAttempts] = useState(0);
  const questionText = JSON.stringify(question);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a retry, or a change of connection, asks again
  useEffect(() => {
    if (!focused) return undefined;
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const load = async (): Promise<void> => {
      try {
        // What was saved a moment ago belongs in the answer.
        if (store.status.waiting.length > 0) await store.sync();
        const seen = store.revisions.rows;
        const result = await ask(online, JSON.parse(questionText));
        if (!current) return;
        setState({ result, kept: result, answers: questionText });
        const reloadIfChanged = (): void => {
          if (store.revisions.rows === seen) timer = setTimeout(reloadIfChanged, REFRESH_MS);
          else void load();
        };
        timer = setTimeout(reloadIfChanged, REFRESH_MS);
      } catch (error) {
        const keeps = isProblem(error, "unreachable");
        if (current) setState(({ kept }) => ({ error, kept: keeps ? kept : undefined, answers: questionText }));
      }
    };
    void load();
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [ask, online, store, questionText, focused, connected, attempts]);

  return { ...state, loading: state.answers !== questionText, retry: () => setAttempts(attempts + 1) };
}
