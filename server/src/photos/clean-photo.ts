import { PHOTO_SIZE } from "@rollbook/core/photos/commands";
import { invalid } from "@rollbook/core/problems/problem";
import { Mutex } from "async-mutex";

const MAX_PIXELS = 50_000_000;
const DECODERS = ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"];

// A progressive JPEG at the limit takes 150 MB to decode, and memory is the whole process's.
const oneAtATime = new Mutex();

/**
 * Decodes a photo and writes it afresh as a small base64 JPEG. That proves it to be an image, and leaves
 * behind its location and all other metadata. Call it before taking the organization's lock.
 */
export async function cleanPhoto(upload: Buffer): Promise<string> {
  const { default: sharp } = await import("sharp");
  // Every other decoder, SVG's among them, is needless risk. The cache would keep photos in memory.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: DECODERS });
  sharp.cache(false);
  try {
    const upright = sharp(upload, { limitInputPixels: MAX_PIXELS }).rotate();
    const small = upright.resize(PHOTO_SIZE, PHOTO_SIZE, { fit: "inside", withoutEnlargement: true });
    const jpeg = small.flatten({ background: "white" }).jpeg({ quality: 80 });
    return (await oneAtATime.runExclusive(() => jpeg.toBuffer())).toString("base64");
  } catch {
    throw invalid("photo", "not-image");
  }
}
