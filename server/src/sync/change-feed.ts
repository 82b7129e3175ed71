import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";
import type { AnyRow } from "@rollbook/core/records/entities";
import { type Filter, isIn } from "@rollbook/core/records/filter";
import { MemoryTables } from "@rollbook/core/store/memory-tables";
import type { WebSocket } from "ws";
import type { Database } from "../database/database";
import { SqlRows } from "../database/sql-rows";

/** A burst of writes wakes each device once per this interval, not once per write. */
const COALESCE_MS = 100;
/** PostgreSQL's notifications hold 8,000 bytes. */
const MOST_SHEETS_NAMED = 200;
/** Each device that wakes pulls at once, so thousands of them take turns and leave room for saves. */
const WAKE_EVERY_MS = 3;
/** While more pulls than this are under way, the next device waits longer, though never for good. */
const FEW_PULLS = 1;
const MOST_PAUSES = 10;
export const CHANGED = JSON.stringify({ type: "changed" });
/** The WebSocket close code for a policy violation. */
export const REFUSED = 1008;

interface Listener {
  socket: WebSocket;
  signInId: string;
  /** Which sessions its member sees now. */
  findScope(): Promise<Filter>;
  /** Forgotten at any change but a sheet's, since only those leave every scope as it is. */
  sees?: Promise<(session: AnyRow) => boolean> | undefined;
}

/** Tells connected devices that something changed in their organization, and nothing more. */
export class ChangeFeed {
  private readonly listeners = new Map<string, Set<Listener>>();
  private readonly due = new Map<string, { timer: NodeJS.Timeout; sheets: (string | undefined)[] }>();
  private readonly waking = new Set<WebSocket>();
  private pulls = 0;

  constructor(
    private readonly database: Database,
    private readonly onFault: (error: Error) => void,
  ) {
    database.subscribe((news) => this.deliver(...(news.split(" ") as [string])).catch(onFault));
  }

  add(orgId: string, listener: Listener): void {
    const listeners = this.listeners.get(orgId) ?? new Set();
    this.listeners.set(orgId, listeners.add(listener));
    listener.socket.once("close", () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.listeners.delete(orgId);
    });
  }

  /** With `sessionId` if only that session's marks changed, which spares every device that does not hold it. */
  announce(orgId: string, sessionId?: string): void {
    const gathering = this.due.get(orgId);
    gathering?.sheets.push(sessionId);
    if (gathering) return;
    const sheets = [sessionId];
    const publish = (): void => {
      this.due.delete(orgId);
      const named = sheets.includes(undefined) || sheets.length > MOST_SHEETS_NAMED ? [] : sheets;
      this.database.publish([orgId, ...named].join(" ")).catch(this.onFault);
    };
    this.due.set(orgId, { sheets, timer: setTimeout(publish, COALESCE_MS) });
  }

  /** Counts a pull while it runs, so that devices are woken no faster than they are served. */
  serve<Page>(pull: Promise<Page>): Promise<Page> {
    this.pulls++;
    return pull.finally(() => this.pulls--);
  }

  close(): void {
    for (const { timer } of this.due.values()) clearTimeout(timer);
    this.waking.clear();
  }

  private async deliver(orgId: string, ...sessionIds: string[]): Promise<void> {
    const listeners = [...(this.listeners.get(orgId) ?? [])];
    if (listeners.length === 0) return;
    await (sessionIds.length > 0 ? this.tellOfSheets(orgId, listeners, sessionIds) : this.tellAll(orgId, listeners));
  }

  private async tellOfSheets(orgId: string, listeners: Listener[], sessionIds: string[]): Promise<void> {
    const sessions = await new SqlRows(this.database, orgId).find("sessions", isIn("id", sessionIds));
    for (const listener of listeners) {
      if (this.waking.has(listener.socket)) continue;
      if (!listener.sees) await nextTurn();
      listener.sees ??= listener.findScope().then(
        (scope) => new MemoryTables().predicate(scope),
        // The device's own pull will meet the same refusal or fault.
        () => () => true,
      );
      if (sessions.some(await listener.sees)) void this.wake(listener.socket);
    }
  }

  /** A socket whose member was revoked hears this one last change, which makes its device find out. */
  private async tellAll(orgId: string, listeners: Listener[]): Promise<void> {
    for (const listener of listeners) listener.sees = undefined;
    const signIns = await this.database.sql
      .selectFrom("members")
      .innerJoin("signIns", "signIns.userId", "members.userId")
      .select("signIns.id")
      .where("members.orgId", "=", orgId)
      .where("members.status", "=", "active")
      .execute();
    const entitled = new Set(signIns.map(({ id }) => id));
    for (const { socket, signInId } of listeners) {
      if (entitled.has(signInId)) void this.wake(socket);
      else socket.send(CHANGED, () => socket.close(REFUSED));
    }
  }

  private async wake(socket: WebSocket): Promise<void> {
    const underWay = this.waking.size > 0;
    this.waking.add(socket);
    if (underWay) return;
    // The loop also reaches those that are added while it runs.
    for (const next of this.waking) {
      let pauses = 0;
      do await pause(WAKE_EVERY_MS);
      while (this.pulls > FEW_PULLS && ++pauses < MOST_PAUSES);
      this.waking.delete(next);
      next.send(CHANGED);
    }
  }
}
