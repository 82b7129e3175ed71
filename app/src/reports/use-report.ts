import { useIsFocused } from "@react-navigation/native";
import { type AttendanceReport, parseReportFilter, type ReportFilter } from "@rollbook/core/reports/attendance";
import { useEffect, useState } from "react";
import { useAccount } from "../accounts/use-account";
import { useStore, useSyncStatus } from "../data/use-store";

/** While sheets are coming in, a report on screen follows them at this pace. */
const REFRESH_MS = 3000;

export interface ReportState {
  /** The last one that loaded, which stays on screen while the next is fetched. */
  report?: AttendanceReport | undefined;
  error?: unknown;
  /** The filter that `report` or `error` answers. */
  answers?: string;
}

export function useReport(filter: Partial<ReportFilter>): ReportState & { loading: boolean; retry(): void } {
  const { backend } = useAccount();
  const store = useStore();
  const focused = useIsFocused();
  const online = useSyncStatus().connection !== "offline";
  const [state, setState] = useState<ReportState>({});
  const [attempts, setAttempts] = useState(0);
  const filterText = JSON.stringify(filter);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a retry, or a change of connection, asks again
  useEffect(() => {
    if (!focused) return undefined;
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const load = async (): Promise<void> => {
      try {
        const parsed = parseReportFilter(JSON.parse(filterText));
        // A sheet that was saved a moment ago belongs in the report.
        if (store.status.waiting.length > 0) await store.sync();
        const seen = store.revisions.rows;
        const report = await backend.attendanceReport(store.membership.organization.id, parsed);
        if (!current) return;
        setState({ report, answers: filterText });
        const reloadIfChanged = (): void => {
          if (store.revisions.rows === seen) timer = setTimeout(reloadIfChanged, REFRESH_MS);
          else void load();
        };
        timer = setTimeout(reloadIfChanged, REFRESH_MS);
      } catch (error) {
        if (current) setState({ error, answers: filterText });
      }
    };
    void load();
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [backend, store, filterText, focused, online, attempts]);

  return { ...state, loading: state.answers !== filterText, retry: () => setAttempts(attempts + 1) };
}
