import type { Member } from "@rollbook/core/records/entities";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { sortBy } from "es-toolkit/array";
import { type Answer, useAnswer } from "../data/use-online";

export function memberName({ displayName, email }: Member): string {
  return displayName || email;
}

async function fetchMembers(online: OnlineApi): Promise<Member[]> {
  return sortBy(await online.listMembers(), [
    ({ status }) => status === "revoked",
    (member) => memberName(member).toLowerCase(),
  ]);
}

export function useMembers(): Answer<Member[]> {
  return useAnswer(fetchMembers, null);
}
