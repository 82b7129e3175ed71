import { chunk } from "es-toolkit/array";
import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";

const IDS_PER_CALL = 2000;

export const idsFrame = type({ ids: type("string[]").atMostLength(IDS_PER_CALL) });

/** Those of the ids that are of an erased person, or of an enrollment or follow-up of theirs. */
export async function fetchErased(online: OnlineApi, among: string[]): Promise<string[]> {
  const ask = (ids: string[]): Promise<{ ids: string[] }> =>
    online.call({ method: "POST", path: "/sync/erased", body: { ids }, frame: idsFrame });
  return (await Promise.all(chunk(among, IDS_PER_CALL).map(ask))).flatMap(({ ids }) => ids);
}
