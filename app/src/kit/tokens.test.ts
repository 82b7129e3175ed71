import { PALETTES } from "./tokens";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = Number.parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.keys(PALETTES))("the %s palette meets WCAG AA for text and for controls' outlines", (scheme) => {
  const colors = PALETTES[scheme];
  const tones = ["accent", "danger", "warning", "info", "muted"];
  const grounds = ["ground", "surface", "sunken"];
  const pairs = [
    ...["text", ...tones].flatMap((ink) => grounds.map((ground) => [ink, ground, 4.5])),
    ...tones.flatMap((tone) => [
      [tone, `${tone}Soft`, 4.5],
      ["onStrong", tone, 4.5],
      ["accent", `${tone}Soft`, 4.5],
    ]),
    ...grounds.map((ground) => ["outline", ground, 3]),
  ];
  const tooFaint = pairs.filter(([front, back, least]) => {
    const [darker, lighter] = [luminance(colors[front]), luminance(colors[back])].sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < least;
  });
  expect(tooFaint).toEqual([]);
});
