import sharp from "sharp";

/** A photo as a phone takes it: large, on its side, and with the place where it was taken. */
export function cameraPhoto() {
  return sharp({ create: { width: 2000, height: 1000, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { ImageDescription: "Secret shelter" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "31/1 57/1 0/1" },
    })
    .jpeg()
    .toBuffer();
}
