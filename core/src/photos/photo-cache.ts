import { difference } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { isProblem } from "../problems/problem";
import { is, not } from "../records/filter";
import type { MemoryTables } from "../store/memory-tables";
import type { DeviceStorage } from "../sync/device-storage";
import { PHOTO_PREFIX } from "../sync/device-storage";
import type { OnlineApi } from "../sync/online-api";
import { replyFrames } from "../sync/protocol";

/** About 60 MB. With more photos than this in scope, a device keeps only those that were looked at. */
const MAX_FETCHED_AHEAD = 2000;
const FETCHED_AT_ONCE = 3;

/** The photos of the people on a device, each stored under its path, which changes with the photo. */
export class PhotoCache {
  /** Person ids by storage key. */
  private wanted = new Map<string, string>();
  private readonly missing = new Set<string>();
  private fetching = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly online: OnlineApi,
    /** Runs a write unless the store was closed. */
    private readonly guard: (write: () => Promise<void>) => Promise<void>,
  ) {}

  get toFetch(): number {
    return this.missing.size;
  }

  /** Deletes each photo that the rows no longer name, and notes those to fetch. */
  async follow(tables: MemoryTables): Promise<void> {
    const people = tables.select("beneficiaries", not(is("photoPath", null)));
    this.wanted = new Map(people.map(({ id, photoPath }) => [`${PHOTO_PREFIX}${photoPath}`, id]));
    const stored = await this.storage.keys(PHOTO_PREFIX);
    const obsolete = stored.filter((key) => !this.wanted.has(key));
    if (obsolete.length > 0) await this.storage.write(new Map(obsolete.map((key) => [key, undefined])));
    this.missing.clear();
    if (people.length <= MAX_FETCHED_AHEAD)
      for (const key of difference([...this.wanted.keys()], stored)) this.missing.add(key);
  }

  /** Never rejects: the next sync goes on from wherever the connection failed. */
  async fetchMissing(): Promise<void> {
    if (this.fetching) return;
    this.fetching = true;
    const keys = this.missing.values();
    const work = async (): Promise<void> => {
      for (const key of keys) await this.fetch(key, this.wanted.get(key));
    };
    await Promise.allSettled(range(FETCHED_AT_ONCE).map(work));
    this.fetching = false;
  }

  async read(personId: string, photoPath: string): Promise<string | undefined> {
    const key = PHOTO_PREFIX + photoPath;
    return ((await this.storage.get(key)) as string | undefined) ?? this.fetch(key, personId);
  }

  private async fetch(key: string, personId: string | undefined): Promise<string | undefined> {
    if (!personId) return undefined;
    const request = { path: `/sync/photos/${personId}`, frame: replyFrames.photo, unhurried: true };
    const reply = await this.online.call<{ jpeg: string }>(request).catch((error: unknown) => {
      if (!isProblem(error, "not-found")) throw error;
    });
    await this.guard(async () => {
      if (reply && this.wanted.has(key)) await this.storage.write(new Map([[key, reply.jpeg]]));
      this.missing.delete(key);
    });
    return reply?.jpeg;
  }
}
