import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useColors } from "./theme";

/** A register's spine and a tick. */
export function Logo({ size }: { size: number }): ReactNode {
  const { accent, onStrong } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" style={{ flexShrink: 0 }}>
      <Rect width={48} height={48} rx={12} fill={accent} />
      <Path
        d="M13 11v26M20 25l5.5 5.5L36 18"
        fill="none"
        stroke={onStrong}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
