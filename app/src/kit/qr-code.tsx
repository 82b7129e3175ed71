import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { PALETTES } from "./tokens";

/** Dark on light in either theme, with the quiet zone that scanners need. */
export function QrCode({ text, label, size }: { text: string; label: string; size: number }): ReactNode {
  const { data, size: modules } = encode(text, { ecc: "M", border: 4 });
  const squares = data.flatMap((row, y) => row.flatMap((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : []))).join("");
  return (
    <Svg role="img" aria-label={label} width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
      <Rect width={modules} height={modules} fill={PALETTES.light.surface} />
      <Path d={squares} fill={PALETTES.light.text} />
    </Svg>
  );
}
