import { layOutBars } from "./bar-layout";

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec Jan".split(" ");
const year = {
  max: 100,
  bars: MONTHS.map((month, index) => ({
    label: [month, index < 12 ? "2026" : "2027"],
    value: 80.4 + index,
    valueText: `${80 + index}.4`,
    shortText: `${80 + index}`,
  })),
};
const textsAt = (width, bold) =>
  layOutBars(year, width)
    .texts.filter((text) => text.bold === bold)
    .map(({ text }) => text);

test("values are written in full where there is room, rounded on a phone, and not at all where they would overlap", () => {
  expect(textsAt(900, true)).toEqual(year.bars.map(({ valueText }) => valueText));
  expect(textsAt(294, true)).toEqual(year.bars.map(({ shortText }) => shortText));
  expect(textsAt(200, true)).toEqual([]);
});

test("on a phone every second month is named, with the year beneath where it changes", () => {
  expect(textsAt(294, false).join(" ")).toBe("Jan 2026 Mar May Jul Sep Nov Jan 2027");
});
