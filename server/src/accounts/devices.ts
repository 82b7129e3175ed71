import type { SignedInDevice } from "@rollbook/core/accounts/security-api";
import type { Services } from "../services";
import { membershipsOf } from "./memberships";
import { lapsedBefore } from "./sign-ins";
import type { AccessClaims } from "./tokens";

export async function listDevices(
  { database, now }: Services,
  { sub, sid }: AccessClaims,
): Promise<{ items: SignedInDevice[] }> {
  const signIns = await database.sql
    .selectFrom("signIns")
    .select(["id", "device", "startedAt", "lastUsedAt"])
    .where("userId", "=", sub)
    .where("lastUsedAt", ">", lapsedBefore(now()))
    .orderBy("lastUsedAt", "desc")
    .execute();
  return { items: signIns.map((signIn) => ({ ...signIn, current: signIn.id === sid })) };
}

/** A connected device whose sign-in has ended finds out at once, and deletes its copy. */
export async function wakeDevices({ database, changeFeed }: Services, userId: string): Promise<void> {
  for (const { orgId } of await membershipsOf(database.sql, userId)) changeFeed.announce(orgId);
}

/** Ends an account's sign-ins, and resolves to the names of their devices. */
export async function endDevices(
  services: Services,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<string[]> {
  let signIns = services.database.sql.deleteFrom("signIns").where("userId", "=", userId);
  if (only) signIns = signIns.where("id", "=", only);
  if (except) signIns = signIns.where("id", "!=", except);
  const ended = await signIns.returning("device").execute();
  await wakeDevices(services, userId);
  return ended.map(({ device }) => device);
}
