import { createReadStream, createWriteStream } from "node:fs";
import { rename } from "node:fs/promises";
import { pipeline as connect, Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import split from "split2";
import { cannot, OperatorError } from "../cli/operator-error";
import { AGE_SIGNATURE, decrypt, encrypt } from "./encryption";
import { withUnfinishedFile } from "./unfinished";

/** A backup is gzipped lines of JSON: the header, pages of rows, and the trailer. */
export const FORMAT = "rollbook-backup-1";
/** Far above any page, and keeps some other large file from being read into memory as one line. */
const MAX_LINE_LENGTH = 64 * 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;

export interface Header {
  format: string;
  madeAt: string;
  migration: string;
  /** The columns of each table, in the order of its rows' values. */
  tables: Record<string, string[]>;
}

/** Flags are 0 or 1, and bytes are base64. */
export interface Page {
  table: string;
  rows: unknown[][];
}

export interface Trailer {
  totalRows: number;
}

export type Line = Header | Page | Trailer;

export interface BackupFile {
  path: string;
  passphrase: string | undefined;
}

/** A stream's error also ends the streams after it, and so reaches whoever reads the last one. */
function leaveToReader(): void {}

/** The file gets its name only once it is whole and on the disk. */
export function writeLines({ path, passphrase }: BackupFile, lines: AsyncIterable<string>): Promise<void> {
  const partial = `${path}.${process.pid}.partial`;
  return withUnfinishedFile(partial, async () => {
    const gzip = createGzip({ level: 3, chunkSize: CHUNK_BYTES });
    const packed = connect(Readable.from(lines, { objectMode: false }), gzip, leaveToReader);
    const content = passphrase ? await encrypt(packed, passphrase) : packed;
    await pipeline(content, createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, path);
  });
}

export function damaged({ path }: BackupFile): OperatorError {
  return new OperatorError(`${path} is damaged, cut short or not a Rollbook backup. Nothing was changed.`);
}

async function openContent({ path, passphrase }: BackupFile): Promise<Readable> {
  const start = await text(createReadStream(path, { end: AGE_SIGNATURE.length - 1 })).catch(cannot(`read ${path}`));
  if (start !== AGE_SIGNATURE) return createReadStream(path);
  if (!passphrase) throw new OperatorError(`${path} is encrypted. Set ROLLBOOK_BACKUP_PASSPHRASE to its passphrase.`);
  return decrypt(createReadStream(path), passphrase).catch(() => {
    throw new OperatorError(`ROLLBOOK_BACKUP_PASSPHRASE does not open ${path}. It is wrong, or the file is damaged.`);
  });
}

/** Damage may show only after the last line, where the checksum is. */
export async function* readLines(file: BackupFile): AsyncGenerator<Line> {
  const content = await openContent(file);
  const lines = split("\n", { maxLength: MAX_LINE_LENGTH, readableHighWaterMark: 1 });
  try {
    for await (const line of connect(content, createGunzip({ chunkSize: CHUNK_BYTES }), lines, leaveToReader))
      yield Object(JSON.parse(line));
  } catch {
    throw damaged(file);
  }
}
