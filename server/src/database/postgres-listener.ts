import pg from "pg";

export const CHANNEL = "rollbook_changes";
const RECONNECT_MS = 1000;

/** Passes on notifications, reconnecting for as long as it takes. Returns how to stop. */
export function listenForNews(config: pg.ClientConfig, tell: (news: string) => void): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const subscribe = async (fresh: pg.Client): Promise<void> => {
    await fresh.connect();
    await fresh.query(`listen ${CHANNEL}`);
    // Any organization may have changed while nobody was listening.
    if (retry) for (const { id } of (await fresh.query("select id from organizations")).rows) tell(id);
  };
  const connect = (): void => {
    const fresh = new pg.Client(config);
    client = fresh;
    fresh.on("notification", ({ payload = "" }) => tell(payload));
    // A broken connection also ends, which is handled below.
    fresh.on("error", () => {});
    fresh.once("end", () => {
      if (!stopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    subscribe(fresh).catch(() => fresh.end());
  };
  connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
