import type { EntityName, Row } from "../records/entities";
import type { Filter, Where } from "../records/filter";

/** `before` is absent when a row is created, and `after` when it is removed. */
export interface Change<E extends EntityName> {
  before?: Row<E> | undefined;
  after?: Row<E> | undefined;
}

export interface AuditEntry {
  entity: EntityName | "organizations" | "signIns" | "imports" | "exports";
  entityId: string;
  /** The record in whose history it appears, if that is another: a person's, for an enrollment. */
  recordId?: string;
  action: "create" | "update" | "delete";
  /** For a record, `[before, after]` by field. For a sheet, see `SheetAudit`. */
  changes: Record<string, unknown>;
}

export interface RemovedRow {
  beneficiaryId: string;
  /** When the write that removed it was made. */
  madeAt: string;
}

export interface RowSource {
  find<E extends EntityName>(entity: E, filter: Where<E>, limit?: number): Promise<Row<E>[]>;
}

/** One organization's rows, within one transaction: SQL on the server, maps on a device. */
export interface Tables extends RowSource {
  apply<E extends EntityName>(entity: E, changes: Change<E>[]): Promise<void>;
  audit(entries: AuditEntry[]): Promise<void>;
  /** Where rows were until they were removed or moved. */
  findRemoved(
    entity: "attendance" | "enrollments",
    filter: Filter<"sessionId" | "groupId" | "beneficiaryId">,
  ): Promise<RemovedRow[]>;
  /** Takes base64, or null to remove. */
  storePhoto(beneficiaryId: string, jpeg: string | null): Promise<void>;
  findPhoto(beneficiaryId: string): Promise<string | undefined>;
  /** Gives the first of them. Null on a device, which cannot know which numbers are free. */
  takeBeneficiaryNumbers(count: number): Promise<number | null>;
}
