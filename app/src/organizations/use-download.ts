import type { Download } from "@rollbook/core/exports/api";
import { Problem } from "@rollbook/core/problems/problem";
import { useState } from "react";
import { useAccountState } from "../accounts/use-account";
import { attempt } from "../messages/outcomes";
import { handOverDownload } from "../platform/hand-over";

export function useDownload(): { busy: boolean; start(prepared: Promise<Download>): Promise<boolean> } {
  const { serverUrl } = useAccountState();
  const [busy, setBusy] = useState(false);
  const save = ({ name, path }: Download): Promise<void> =>
    handOverDownload(name, serverUrl + path).catch(() => Promise.reject(new Problem("download-broken")));
  return {
    busy,
    start(prepared) {
      setBusy(true);
      return attempt(prepared.then(save)).finally(() => setBusy(false));
    },
  };
}
