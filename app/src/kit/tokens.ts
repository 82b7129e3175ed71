const light = {
  ground: "#F7F4EE",
  surface: "#FFFFFF",
  sunken: "#EFEAE0",
  line: "#E2DCCF",
  outline: "#857D6E",
  scrim: "#211F1A80",
  text: "#211F1A",
  muted: "#625C50",
  onStrong: "#FFFFFF",
  accent: "#17593F",
  accentSoft: "#E1EEE5",
  danger: "#A82A22",
  dangerSoft: "#FBE7E3",
  warning: "#855200",
  warningSoft: "#FBEED3",
  info: "#2F5588",
  infoSoft: "#E3ECF8",
  mutedSoft: "#EFEAE0",
};

const dark: typeof light = {
  ground: "#171612",
  surface: "#211F1A",
  sunken: "#2B2922",
  line: "#38352C",
  outline: "#8C8575",
  scrim: "#000000A6",
  text: "#F2EEE4",
  muted: "#B3AC9C",
  onStrong: "#12150F",
  accent: "#7CCBA2",
  accentSoft: "#1D3528",
  danger: "#F4A097",
  dangerSoft: "#41211D",
  warning: "#EDBE66",
  warningSoft: "#3A2D12",
  info: "#9FC0F0",
  infoSoft: "#1E2C42",
  mutedSoft: "#2B2922",
};

export const PALETTES = { light, dark };

export type Colors = typeof light;
/** Each tone has a strong colour for text and fills, and a soft one to go behind it. */
export type Tone = "accent" | "danger" | "warning" | "info" | "muted";
export type Ink = Tone | "text" | "onStrong";

export const TYPE = {
  figure: { fontSize: 32, lineHeight: 40, fontWeight: "600", letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "600", letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  tiny: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
} as const;

/** How far large text enlarges what cannot wrap or scroll away, such as a page's header. */
export const CAPPED_SCALE = 1.5;

/** What react-native-web gives its text, for the few elements that it does not draw. */
export const WEB_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** Steps of four points. */
export function space(steps: number): number {
  return steps * 4;
}

export const RADIUS = { control: 10, card: 14, pill: 22, round: 999 };
export const TOUCH_TARGET = 44;
export const WIDTH = { wideFrom: 900, sidebar: 248, page: 1040, form: 600, dialog: 460 };
