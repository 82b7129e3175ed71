import type { ImportPreview, Upload } from "@rollbook/core/imports/api";
import { previewImport } from "@rollbook/core/imports/api";
import { useEffect, useMemo, useState } from "react";
import { useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";

export interface Previewing {
  /** The last one that loaded, which stays on screen while the next is fetched. */
  preview: ImportPreview | undefined;
  error: unknown;
  loading: boolean;
  retry(): void;
}

/** Unlike other answers, a preview does not follow the data: each one sends the whole file. */
export function usePreview({ file, options }: Upload): Previewing {
  const online = useOnline();
  const store = useStore();
  const [state, setState] = useState<{ preview?: ImportPreview; error?: unknown; answers?: object }>({});
  const [attempts, setAttempts] = useState(0);
  const question = useMemo(() => ({ file, options, attempts }), [file, options, attempts]);
  useEffect(() => {
    let current = true;
    // A center or group that the file names may still be waiting to be sent.
    const sent = store.status.waiting.length > 0 ? store.sync() : Promise.resolve();
    sent
      .then(() => previewImport(online, question))
      .then(
        (preview) => current && setState({ preview, answers: question }),
        (error: unknown) => current && setState({ error, answers: question }),
      );
    return () => {
      current = false;
    };
  }, [online, store, question]);
  return {
    preview: state.preview,
    error: state.error,
    loading: state.answers !== question,
    retry: () => setAttempts(attempts + 1),
  };
}
