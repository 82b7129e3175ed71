import { PassThrough, Readable } from "node:stream";

export interface ArchiveEntry {
  name: string;
  content: AsyncIterable<string> | string | Buffer;
}

/** A zip that is made as it is read, and turns to Zip64 past 4 GB or 65,535 files. A fault cuts it off, so it never looks whole. */
export async function archiveOf(entries: AsyncIterable<ArchiveEntry>): Promise<Readable> {
  const { default: ZipStream } = await import("zip-stream");
  const zip = new ZipStream({ level: 3 });
  const archive = new PassThrough();
  const add = ({ name, content }: ArchiveEntry): Promise<void> =>
    new Promise((resolve, reject) => {
      // Photos are compressed already.
      zip.entry(Readable.from(content, { objectMode: false }), { name, store: Buffer.isBuffer(content) }, (error) =>
        error ? reject(error) : resolve(),
      );
    });
  const fill = async (): Promise<void> => {
    for await (const entry of entries) await add(entry);
    zip.finalize();
  };
  fill().catch((error: Error) => archive.destroy(error));
  return zip.on("error", (error) => archive.destroy(error)).pipe(archive);
}
