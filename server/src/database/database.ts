import type { HoldReason } from "@rollbook/core/approvals/api";
import type { CommandName } from "@rollbook/core/commands/registry";
import type { AuditEntry } from "@rollbook/core/commands/tables";
import type { Organization } from "@rollbook/core/organizations/organization";
import type { EntityName } from "@rollbook/core/records/entities";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { Kysely } from "kysely";
import type { AccountTables } from "../accounts/tables";

export type Engine = "sqlite" | "postgres";

/** A row of an entity's table. Its columns are declared in core, and checked against the migrations by a test. */
export type StoredRow = Record<string, unknown>;

export interface OrganizationRow extends Omit<Organization, "requiresTwoStep"> {
  /** A number on SQLite. */
  requiresTwoStep?: boolean | number | null | undefined;
  /** Raised by every write while it holds this row's lock, so versions commit in order. */
  version: number;
  /** Changes when versions stop meaning what they meant, as after a restore. Cursors carry it. */
  epoch: string;
  lastBeneficiaryNumber: number;
}

/** A queued write that waits for an Admin. Ids rise in the order of arrival. */
export interface HeldRow {
  orgId: string;
  id: string;
  userId: string;
  memberId: string;
  envelopeId: string;
  attempt: number;
  name: CommandName;
  input: string;
  reason: HoldReason;
  madeAt: string;
  arrivedAt: string;
}

/** What an import did is in the audit entries of its version. */
export interface ImportRow {
  orgId: string;
  id: string;
  userId: string;
  author: string;
  kind: RosterKind;
  version: number;
  at: string;
  summary: string;
}

interface AuditRow extends Omit<Required<AuditEntry>, "changes">, Authorship {
  orgId: string;
  id: string;
  version: number;
  at: string;
  changes: string;
}

/** Who made a write and when, which for a queued one is earlier than its arrival. */
export interface Authorship {
  userId: string;
  madeAt: string;
  approvedBy: string | null;
}

/** The tables that only the server has. */
interface ServerTables extends AccountTables {
  settings: { name: string; value: string };
  downloads: { ticketHash: string; orgId: string; userId: string; request: string; expiresAt: string };
  organizations: OrganizationRow;
  photos: { orgId: string; beneficiaryId: string; jpeg: Buffer };
  invitations: { orgId: string; memberId: string; codeHash: string; expiresAt: string };
  receipts: { orgId: string; id: string; userId: string; outcome: string };
  heldWrites: HeldRow;
  imports: ImportRow;
  audit: AuditRow;
  ledgers: { orgId: string; version: number };
  ledgerPages: StoredRow;
  tombstones: StoredRow;
}

export type Sql = Kysely<ServerTables & Record<EntityName, StoredRow>>;

export interface Connection {
  engine: Engine;
  sql: Sql;
}

export interface Database extends Connection {
  /** One transaction, in which a statement need not wait for the answers to earlier ones. */
  write<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs long reads on one snapshot, without holding up the event loop or any write. Pipelined like `write`. */
  report<Result>(read: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Tells every server process of a change. */
  publish(news: string): Promise<void>;
  subscribe(listener: (news: string) => void): void;
  /** Updates the planner's statistics, as is due after loading many rows. */
  analyze(): Promise<void>;
  close(): Promise<void>;
}
