import type { AuditEntry } from "@rollbook/core/commands/tables";

export function exportEntry(orgId: string, what: object): AuditEntry {
  return { entity: "exports", entityId: orgId, action: "create", changes: { export: what } };
}
