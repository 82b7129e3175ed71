import type { TableDefinition } from "./define-table";

/** The first migration's tables that belong to no one organization. */
export const SERVER_WIDE_TABLES: Record<string, TableDefinition> = {
  settings: { columns: { name: "text", value: "text" }, key: ["name"] },
  users: {
    columns: { id: "uuid", email: "text", name: "text", passwordHash: "text?", createdAt: "text" },
    key: ["id"],
    unique: [["email"]],
  },
  signIns: {
    columns: { id: "uuid", userId: "uuid", generation: "integer", lastUsedAt: "text" },
    key: ["id"],
    references: [{ columns: ["userId"], table: "users", theirs: ["id"] }],
  },
  signInAttempts: {
    columns: { nameHash: "text", attempts: "integer", firstAt: "text" },
    key: ["nameHash"],
    indexes: [["firstAt"]],
  },
  resetCodes: {
    columns: { userId: "uuid", origin: "text", codeHash: "text", expiresAt: "text", issuingOrgId: "uuid?" },
    key: ["userId", "origin"],
    references: [{ columns: ["userId"], table: "users", theirs: ["id"] }],
  },
  organizations: {
    columns: {
      id: "uuid",
      name: "text",
      country: "text",
      timeZone: "text",
      ageBands: "text?",
      createdAt: "text",
      version: "bigint",
      epoch: "uuid",
      lastBeneficiaryNumber: "integer",
    },
    key: ["id"],
  },
};
