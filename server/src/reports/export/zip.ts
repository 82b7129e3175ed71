import { Readable } from "node:stream";
import { promisify } from "node:util";
import { constants, crc32, deflateRaw, deflateRawSync } from "node:zlib";
import type { ZipInputFile } from "fflate";
import type { ArchivedFile } from "./table";

const DEFLATE = 8;
/** Each part ends on a whole byte without ending the stream, so that the parts join into one. */
const PART = { level: 3, finishFlush: constants.Z_SYNC_FLUSH };
const END_OF_STREAM = deflateRawSync("");
const deflate = promisify(deflateRaw);

/** Compresses on Node's thread pool, which also gives other requests their turn between parts. */
async function* zipBytes(files: ArchivedFile[]): AsyncGenerator<Uint8Array> {
  const { Zip } = await import("fflate");
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for (const { name, parts } of files) {
    const entry: ZipInputFile = { filename: name, compression: DEFLATE, size: 0, crc: 0 };
    zip.add(entry);
    for (const part of parts) {
      const bytes = Buffer.from(part);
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
