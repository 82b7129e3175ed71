import { Readable } from "node:stream";

/** Backups are encrypted in the open age format, so the `age` tool can read them too. */
export const AGE_SIGNATURE = "age-encryption.org/";
export const MIN_PASSPHRASE_LENGTH = 20;
/** 64 MB. The default takes 256 MB, which a small server cannot spare; a long passphrase makes up for it. */
const SCRYPT_WORK_FACTOR = 16;

function toWeb(stream: Readable): ReadableStream<Uint8Array> {
  return Readable.toWeb(stream, { strategy: { highWaterMark: 1 } }) as ReadableStream<Uint8Array>;
}

export async function encrypt(plain: Readable, passphrase: string): Promise<Readable> {
  const { Encrypter } = await import("age-encryption");
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);
  return Readable.from(await encrypter.encrypt(toWeb(plain)), { objectMode: false });
}

export async function decrypt(encrypted: Readable, passphrase: string): Promise<Readable> {
  const { Decrypter } = await import("age-encryption");
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  return Readable.from(await decrypter.decrypt(toWeb(encrypted)), { objectMode: false });
}
