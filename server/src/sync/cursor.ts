import { createHash } from "node:crypto";
import type { Actor } from "@rollbook/core/access/actor";
import { daySchema } from "@rollbook/core/records/field";
import { type } from "@rollbook/core/records/schema";

const point = type({ version: "number.safe & number.integer", day: daySchema });

const cursorSchema = type({
  epoch: "string",
  scopeKey: "string",
  /** What the device has in full. Absent during a snapshot. */
  "have?": point,
  /** The pass that is under way: what it leads to, and the last row that it sent. */
  "pass?": {
    to: point,
    entity: "number.integer >= 0",
    "after?": ["number.safe & number.integer", /^[\da-f_-]{36,120}$/],
  },
});

export type Cursor = typeof cursorSchema.infer;
export type Point = typeof point.infer;

const storedCursor = type("string.json.parse").to(cursorSchema);

/** A cursor is not secret: whatever it claims, a pull sends only rows in the caller's scope. */
export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString("base64url");
}

/** Undefined for a cursor that cannot be read, which then leads to a fresh snapshot. */
export function decodeCursor(text: unknown): Cursor | undefined {
  const cursor = storedCursor(Buffer.from(String(text), "base64url").toString());
  return cursor instanceof type.errors ? undefined : cursor;
}

/** Changes whenever the member's scope means other rows or fields, although those rows did not change. */
export function scopeKeyOf({ member, reach }: Actor): string {
  const { id, role, wholeOrganization, projectIds, centerIds, seesPersonalDetails } = member;
  const inputs = [id, role, wholeOrganization, projectIds, centerIds, seesPersonalDetails, reach];
  return createHash("sha256").update(JSON.stringify(inputs)).digest("base64url").slice(0, 16);
}
