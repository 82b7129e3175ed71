// Draws the installed apps' icons from the web icon. Run it after changing that: npx tsx scripts/icons.ts
import { readFileSync } from "node:fs";
import sharp from "sharp";

const icon = readFileSync("app/public/icon.svg", "utf8");

const VARIANTS = {
  // The stores round the corners themselves, and Apple's refuses transparency.
  icon: icon.replace(/rx="\d+"/, ""),
  // Android may crop an adaptive icon to its middle two thirds.
  "adaptive-icon": icon.replace(/<rect[^>]*>/, "").replace("0 0 48 48", "-12 -12 72 72"),
  "splash-icon": icon,
};

for (const [name, svg] of Object.entries(VARIANTS)) {
  const image = sharp(Buffer.from(svg), { density: 1536 }).resize(1024, 1024);
  await (name === "icon" ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(`app/assets/${name}.png`);
}
await sharp("app/assets/icon.png").resize(512).png({ palette: true }).toFile("app/public/icon-512.png");
