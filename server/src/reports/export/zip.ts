import { Readable } from "node:stream";
import { promisify } from "node:util";
import { constants, crc32, deflateRaw, deflateRawSync } from "node:zlib";
import type { ZipInputFile } from "fflate";
import type { ArchivedFile } from "./table";

const DEFLATE = 8;
/** Of UTF-8, for each unit of a string. */
const MAX_BYTES_PER_UNIT = 3;
/** Each part ends on a whole byte without ending the stream, so that the parts join into one. */
const PART = { level: 3, finishFlush: constants.Z_SYNC_FLUSH };
const END_OF_STREAM = deflateRawSync("");
const deflate = promisify(deflateRaw);

/** Compresses on Node's thread pool, which also gives other requests their turn between parts. */
async function* zipBytes(files: ArchivedFile[]): AsyncGenerator<Uint8Array> {
  const { Zip } = await import("fflate");
  const ready: Uint8Array[] = [];
  // A new buffer for each part would pile up by the dozen megabytes before the collector came for them.
  let room = Buffer.alloc(0);
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for (const { name, parts } of files) {
    const entry: ZipInputFile = { filename: name, compression: DEFLATE, size: 0, crc: 0 };
    zip.add(entry);
    for (const part of parts) {
      if (room.length < part.length * MAX_BYTES_PER_UNIT) room = Buffer.alloc(part.length * MAX_BYTES_PER_UNIT * 2);
      const bytes = room.subarray(0, room.write(part));
      entry.size += bytes.length;
      entry.crc = crc32(bytes, entry.crc);
      entry.ondata?.(null, await deflate(bytes, PART), false);
      yield* ready.splice(0);
    }
    entry.ondata?.(null, END_OF_STREAM, true);
  }
  zip.end();
  yield* ready;
}

/** Makes each part only when the reader is ready for it, so a slow download takes no memory. */
export function zipOf(files: ArchivedFile[]): Readable {
  return Readable.from(zipBytes(files), { objectMode: false });
}
