import { PHOTO_SIZE } from "@rollbook/core/photos/commands";
import { invalid } from "@rollbook/core/problems/problem";

const MAX_PIXELS = 50_000_000;
const DECODERS = ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"];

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
    return (await small.flatten({ background: "white" }).jpeg({ quality: 80 }).toBuffer()).toString("base64");
  } catch {
    throw invalid("photo", "not-image");
  }
}
