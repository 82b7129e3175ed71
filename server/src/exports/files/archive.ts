import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { type Content, type GiveWay, type Series, streamOf } from "./stream";

export interface ArchiveEntry {
  name: string;
  content: Content;
}

/** A zip that is made as it is read, and turns to Zip64 past 4 GB or 65,535 files. A fault cuts it off, so it never looks whole. */
export async function archiveOf(entries: Series<ArchiveEntry>, giveWay?: GiveWay): Promise<Readable> {
  const { ZipFile } = (await import("yazl")).default;
  const zip = new ZipFile();
  const archive = zip.outputStream as Readable;
  const cutOff = (error: Error): void => void archive.destroy(error);
  const fill = async (): Promise<void> => {
    // The library keeps every callback to the end. Sharing one variable keeps them from holding every photo.
    let source: Readable;
    const open = (take: (error: null, stream: Readable) => void): void => take(null, source);
    for await (const { name, content } of entries) {
      source = streamOf(content, giveWay);
      // Photos are compressed already.
      zip.addReadStreamLazy(name, { compressionLevel: Buffer.isBuffer(content) ? 0 : 3 }, open);
      await finished(source);
    }
    zip.end();
  };
  zip.on("error", cutOff);
  fill().catch(cutOff);
  return archive;
}
