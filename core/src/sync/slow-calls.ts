const SLOW_AFTER_MS = 10_000;

/** The calls that have gone unanswered for ten seconds, so that the app can offer to retry them. */
export class SlowCalls {
  private readonly restarts = new Set<() => void>();
  private readonly listeners = new Set<() => void>();

  get any(): boolean {
    return this.restarts.size > 0;
  }

  /** Watches one call until the returned function is called. */
  watch(restart: () => void): () => void {
    const timer = setTimeout(() => {
      this.restarts.add(restart);
      this.notify();
    }, SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      if (this.restarts.delete(restart)) this.notify();
    };
  }

  retry(): void {
    for (const restart of this.restarts) restart();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private notify(): void {
    for (const listener of this.listeners) listener();
  }
}
