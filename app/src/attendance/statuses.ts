import type { MarkStatus } from "@rollbook/core/records/choices";
import type { Tone } from "../kit/tokens";

/** Each status also has an icon of its own name. */
export const STATUS_TONES: Record<MarkStatus, Tone> = {
  present: "accent",
  absent: "danger",
  late: "warning",
  excused: "info",
};
