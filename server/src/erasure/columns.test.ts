import { ABOUT_PEOPLE } from "@rollbook/core/erasure/personal-fields";
import { ENTITY_NAMES } from "@rollbook/core/records/entities";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server";

const server = testServer();

/**
 * The tables that are no entity; an entity's fields are classified where they are declared.
 * `people` can hold a beneficiary's personal data, and erasure must clear it. `members` is about a member.
 */
const COLUMNS = {
  audit: { people: "changes", other: "orgId id version userId approvedBy entity entityId recordId action at madeAt" },
  heldWrites: { people: "input", other: "orgId id userId memberId envelopeId attempt name reason madeAt arrivedAt" },
  photos: { people: "jpeg", other: "orgId beneficiaryId" },
  users: { members: "email name passwordHash", other: "id createdAt" },
  signIns: { members: "device", other: "id userId generation startedAt lastUsedAt" },
  twoStep: { members: "secret", other: "userId lastStep" },
  imports: { members: "author", other: "orgId id userId kind version at summary" },
  attendees: { other: "orgId activityId beneficiaryId" },
  downloads: { other: "ticketHash orgId userId request expiresAt" },
  invitations: { other: "orgId memberId codeHash expiresAt" },
  ledgers: { other: "orgId version" },
  ledgerPages: { other: "orgId id projectId centerId groupId activityId startDate endDate people sheets" },
  organizations: {
    other: "id name country timeZone ageBands requiresTwoStep createdAt version epoch lastBeneficiaryNumber",
  },
  receipts: { other: "orgId userId id outcome" },
  recoveryCodes: { other: "userId codeHash" },
  resetCodes: { other: "userId origin codeHash expiresAt issuingOrgId" },
  settings: { other: "name value" },
  signInAttempts: { other: "nameHash attempts firstAt" },
  tombstones: {
    other:
      "orgId version entity rowId id projectId centerId groupId activityId sessionId beneficiaryId staffId memberId date startDate endDate madeAt",
  },
};

test("every column of the server's own tables is classified as personal or not", async () => {
  const tables = (await server.database.sql.introspection.getTables()).filter(
    ({ name }) => !ENTITY_NAMES.includes(name),
  );
  const stored = tables.flatMap((table) => table.columns.map(({ name }) => `${table.name}.${name}`));
  const classified = Object.entries(COLUMNS).flatMap(([table, classes]) =>
    Object.values(classes).flatMap((names) => names.split(" ").map((name) => `${table}.${name}`)),
  );
  expect(stored.sort()).toEqual(classified.sort());
});

test("erasure knows every entity that is about a person", () => {
  expect(ABOUT_PEOPLE).toEqual(["beneficiaries", "enrollments", "followUps", "attendance"]);
});
