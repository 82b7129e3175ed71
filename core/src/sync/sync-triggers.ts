import type { ApiClient } from "./api-client";

const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;

export type OpenSocket = (url: string) => WebSocket;

/** Decides when a store syncs: when the server says that something changed, and by the clock as a backup. */
export class SyncTriggers {
  private socket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly path: string,
    private readonly openSocket: OpenSocket,
    private readonly sync: () => void,
  ) {}

  /** Plans the next round. Failures are retried for ever, at intervals that grow to the polling interval. */
  async afterRound(succeeded: boolean): Promise<void> {
    if (this.stopped) return;
    this.failures = succeeded ? 0 : this.failures + 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(
      this.sync,
      succeeded ? POLL_MS : Math.min(POLL_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1)),
    );
    if (succeeded) this.listen(await this.api.accessToken());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.socket?.close();
  }

  private listen(accessToken: string | undefined): void {
    if (this.stopped || this.socket) return;
    const socket = this.openSocket(this.api.baseUrl.replace(/^http/, "ws") + this.path);
    this.socket = socket;
    // The token goes in a message, because a URL would end up in proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = this.sync;
    // An error is always followed by a close.
    socket.onerror = () => {};
    socket.onclose = () => {
      this.socket = undefined;
    };
  }
}
