import type { TableDefinition } from "./define-table";

const TO_USER = { columns: ["userId"], table: "users", theirs: ["id"] };

/** The first migration's tables that belong to no one organization. */
export const SERVER_WIDE_TABLES: Record<string, TableDefinition> = {
  settings: { columns: { name: "text", value: "text" }, key: ["name"] },
  users: {
    columns: { id: "uuid", email: "text", name: "text", passwordHash: "text?", createdAt: "text" },
    key: ["id"],
    unique: [["email"]],
  },
  signIns: {
    columns: {
      id: "uuid",
      userId: "uuid",
      generation: "integer",
      device: "text",
      startedAt: "text",
      lastUsedAt: "text",
    },
    key: ["id"],
    references: [TO_USER],
  },
  signInAttempts: {
    columns: { nameHash: "text", attempts: "integer", firstAt: "text" },
    key: ["nameHash"],
    indexes: [["firstAt"]],
  },
  resetCodes: {
    columns: { userId: "uuid", origin: "text", codeHash: "text", expiresAt: "text", issuingOrgId: "uuid?" },
    key: ["userId", "origin"],
    references: [TO_USER],
  },
  twoStep: {
    columns: { userId: "uuid", secret: "text", lastStep: "integer?" },
    key: ["userId"],
    references: [TO_USER],
  },
  recoveryCodes: {
    columns: { userId: "uuid", codeHash: "text" },
    key: ["userId", "codeHash"],
    references: [TO_USER],
  },
  downloads: {
    columns: { ticketHash: "text", orgId: "uuid", userId: "uuid", request: "text", expiresAt: "text" },
    key: ["ticketHash"],
  },
  organizations: {
    columns: {
      id: "uuid",
      name: "text",
      country: "text",
      timeZone: "text",
      ageBands: "text?",
      requiresTwoStep: "boolean?",
      createdAt: "text",
      version: "bigint",
      epoch: "uuid",
      lastBeneficiaryNumber: "integer",
    },
    key: ["id"],
  },
};
