/// <reference path="./saxen.d.ts" />
import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { decodeXML } from "entities/decode";
import { mapKeys, mapValues, sumBy } from "es-toolkit";
import { Parser } from "saxen";
import { type Entry, fromBufferPromise, type ZipFile } from "yauzl";
import { Refusal } from "../refusal";

export const WORKBOOK_PART = "xl/workbook.xml";
/** Far above a cell's 32,767 characters. The parser reads an unfinished text again with each chunk. */
const LONGEST_BETWEEN_TAGS = 1_000_000;

export type Attributes = Record<string, string | undefined>;

/** Names come without their prefix. */
export interface XmlListener {
  open(name: string, attributes: () => Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

const withoutPrefix = (name: string): string => name.slice(name.indexOf(":") + 1);

/** The XML files in an .xlsx. They are read as streams, because a list of 100,000 people unpacks to about 70 MB. */
export class Parts {
  /** The size is checked before anything is unpacked, and no part can grow past the size that it declares. */
  static async open(bytes: Buffer): Promise<Parts> {
    const zip = await fromBufferPromise(bytes);
    const entries = new Map<string, Entry>();
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);
    if (!entries.has(WORKBOOK_PART)) throw new Refusal("other-format");
    if (sumBy([...entries.values()], (entry) => entry.uncompressedSize) > ROSTER_LIMITS.unpackedBytes)
      throw new Refusal("unpacks-too-large");
    return new Parts(zip, entries);
  }

  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: Map<string, Entry>,
  ) {}

  async read(path: string, listener: XmlListener): Promise<void> {
    const entry = this.entries.get(path.toLowerCase());
    if (!entry) return;
    let sinceTag = 0;
    const parser = new Parser()
      .on("openTag", (name, attributes) => {
        sinceTag = 0;
        listener.open(withoutPrefix(name), attributes);
      })
      .on("text", (text) => listener.text?.(decodeXML(text.replaceAll("\r\n", "\n"))))
      .on("cdata", (text) => listener.text?.(text))
      .on("closeTag", (name) => listener.close?.(withoutPrefix(name)));
    for await (const chunk of (await this.zip.openReadStreamPromise(entry)).setEncoding("utf8")) {
      sinceTag += chunk.length;
      if (sinceTag > LONGEST_BETWEEN_TAGS) throw new Refusal("damaged");
      parser.write(chunk);
    }
    parser.end();
  }

  /** The attributes of each element of a small part that has this name and this parent. */
  async elements(path: string, parent: string, wanted: string): Promise<Attributes[]> {
    const found: Attributes[] = [];
    const ancestors: string[] = [];
    await this.read(path, {
      open(name, attributes) {
        if (name === wanted && ancestors.at(-1) === parent) {
          const decoded = mapValues(attributes(), (value = "") => decodeXML(value));
          found.push(mapKeys(decoded, (_, key) => withoutPrefix(key)));
        }
        ancestors.push(name);
      },
      close: () => ancestors.pop(),
    });
    return found;
  }
}
