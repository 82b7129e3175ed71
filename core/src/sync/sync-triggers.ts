import type { ApiClient } from "./api-client";

export const POLL_MS = 30_000;
const POLL_WITHOUT_SOCKET_MS = 10_000;
const FIRST_RETRY_MS = 1000;

export type OpenSocket = (url: string) => WebSocket;

/** Decides when a store syncs: when the server says that something changed, and by the clock as a backup. */
export class SyncTriggers {
  private socket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private listening = false;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly path: string,
    private readonly openSocket: OpenSocket,
    private readonly sync: () => void,
  ) {}

  /** Plans the next round. Failures are retried for ever, at intervals that grow to the polling interval. */
  async afterRound({ reached, sentAll }: { reached: boolean; sentAll: boolean }): Promise<void> {
    this.failures = reached && sentAll ? 0 : this.failures + 1;
    const poll = this.listening ? POLL_MS : POLL_WITHOUT_SOCKET_MS;
    this.plan(this.failures === 0 ? poll : Math.min(POLL_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1)));
    if (reached) this.listen(await this.api.accessToken());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.socket?.close();
  }

  /** Up to a quarter early, so that devices which lost the server together do not return together. */
  private plan(delay: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(this.sync, delay * (1 - Math.random() / 4));
  }

  private listen(accessToken: string | undefined): void {
    if (this.stopped || this.socket) return;
    const socket = this.openSocket(this.api.baseUrl.replace(/^http/, "ws") + this.path);
    this.socket = socket;
    // The token goes in a message, because a URL would end up in proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = () => {
      this.listening = true;
      this.sync();
    };
    // An error is always followed by a close.
    socket.onerror = () => {};
    socket.onclose = () => {
      if (this.listening) this.plan(2 * FIRST_RETRY_MS);
      this.socket = undefined;
      this.listening = false;
    };
  }
}
