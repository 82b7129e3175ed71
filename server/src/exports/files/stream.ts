import { Readable } from "node:stream";

export type Series<Item> = Iterable<Item> | AsyncIterable<Item>;
export type Content = Series<string> | string | Buffer;
/** Lets more urgent work go first. */
export type GiveWay = () => Promise<void>;

/** A file's bytes, of which each part is made when the reader wants it. */
export function streamOf(content: Content, giveWay?: GiveWay): Readable {
  async function* parts(): AsyncGenerator<string | Buffer> {
    for await (const part of typeof content === "string" || Buffer.isBuffer(content) ? [content] : content) {
      yield part;
      await giveWay?.();
    }
  }
  return Readable.from(parts(), { objectMode: false });
}
