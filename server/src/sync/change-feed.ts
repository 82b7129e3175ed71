import type { WebSocket } from "ws";
import type { Database } from "../database/database";

/** A burst of writes wakes each device once per this interval, not once per write. */
const COALESCE_MS = 100;
export const CHANGED = JSON.stringify({ type: "changed" });
/** The WebSocket close code for a policy violation. */
export const REFUSED = 1008;

interface Listener {
  socket: WebSocket;
  signInId: string;
}

/** Tells connected devices that something changed in their organization, and nothing more. */
export class ChangeFeed {
  private readonly listeners = new Map<string, Set<Listener>>();
  private readonly due = new Map<string, NodeJS.Timeout>();

  constructor(
    private readonly database: Database,
    private readonly onFault: (error: Error) => void,
  ) {
    database.subscribe((orgId) => this.deliver(orgId).catch(onFault));
  }

  add(orgId: string, listener: Listener): void {
    const listeners = this.listeners.get(orgId) ?? new Set();
    this.listeners.set(orgId, listeners.add(listener));
    listener.socket.once("close", () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.listeners.delete(orgId);
    });
  }

  announce(orgId: string): void {
    if (this.due.has(orgId)) return;
    const publish = (): void => {
      this.due.delete(orgId);
      this.database.publish(orgId).catch(this.onFault);
    };
    this.due.set(orgId, setTimeout(publish, COALESCE_MS));
  }

  close(): void {
    for (const timer of this.due.values()) clearTimeout(timer);
  }

  /** A socket whose member was revoked hears this one last change, which makes its device find out. */
  private async deliver(orgId: string): Promise<void> {
    const listeners = [...(this.listeners.get(orgId) ?? [])];
    if (listeners.length === 0) return;
    const signIns = await this.database.sql
      .selectFrom("members")
      .innerJoin("signIns", "signIns.userId", "members.userId")
      .select("signIns.id")
      .where("members.orgId", "=", orgId)
      .where("members.status", "=", "active")
      .execute();
    const entitled = new Set(signIns.map(({ id }) => id));
    for (const { socket, signInId } of listeners) {
      socket.send(CHANGED);
      if (!entitled.has(signInId)) socket.close(REFUSED);
    }
  }
}
