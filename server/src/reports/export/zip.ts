import { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { crc32, createDeflateRaw } from "node:zlib";
import type { ZipInputFile } from "fflate";
import type { ArchivedFile } from "./table";

const DEFLATE = 8;
/** Of UTF-8, for each unit of a string. */
const MAX_BYTES_PER_UNIT = 3;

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
    const deflater = createDeflateRaw({ level: 3 }).on("data", (bytes) => entry.ondata?.(null, bytes, false));
    for (const part of parts) {
      if (room.length < part.length * MAX_BYTES_PER_UNIT) room = Buffer.alloc(part.length * MAX_BYTES_PER_UNIT * 2);
      const bytes = room.subarray(0, room.write(part));
      entry.size += bytes.length;
      entry.crc = crc32(bytes, entry.crc);
      await new Promise((resolve) => deflater.write(bytes, resolve));
      yield* ready.splice(0);
    }
    await finished(deflater.end());
    entry.ondata?.(null, new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

/** Makes each part only when the reader is ready for it, so a slow download takes no memory. */
export function zipOf(files: ArchivedFile[]): Readable {
  return Readable.from(zipBytes(files), { objectMode: false });
}
