import { deflateSync, inflateSync } from "node:zlib";

// Packed, a list takes a tenth of the memory, which counts several times over as it crosses between threads.

export function packPeople(people: object[]): Uint8Array {
  // The copy leaves behind the larger buffer that zlib wrote into.
  return new Uint8Array(deflateSync(JSON.stringify(people), { level: 1 }));
}

export function unpackPeople<Person>(packed: Uint8Array): Person[] {
  return JSON.parse(String(inflateSync(packed)));
}
