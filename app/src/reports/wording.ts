import { parseDay } from "@rollbook/core/calendar/days";
import type { ACTIVITY_TYPES, Gender } from "@rollbook/core/records/choices";
import { UNKNOWN_BAND } from "@rollbook/core/reports/age-bands";
import { choiceIn, type FIXED_ANSWERS } from "@rollbook/core/reports/answers";
import type { AttendanceReport } from "@rollbook/core/reports/attendance";
import { isDimension } from "@rollbook/core/reports/participants";
import type { DayRange } from "@rollbook/core/reports/ranges";
import type { TargetsReport } from "@rollbook/core/reports/reach";
import type { DataStore } from "@rollbook/core/store/data-store";
import { nameOf } from "../data/labels";
import { formatDay, formatPercent, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import type { Filters } from "./routes";

type Unit = AttendanceReport["trend"]["unit"];

export function formatRange({ from, to }: DayRange): string {
  if (from === to) return formatDay(to);
  const sameYear = parseDay(from).year === parseDay(to).year;
  return t("common.period", { from: formatDay(from, sameYear ? "short" : "medium"), to: formatDay(to) });
}

/** In full, and as two short lines for a chart's axis. */
export function periodNames({ from }: DayRange, unit: Unit): { name: string; label: [string, string] } {
  const month = formatDay(from, { month: "short" });
  return unit === "month"
    ? {
        name: formatDay(from, "month"),
        label: [month, formatDay(from, { year: "numeric" })],
      }
    : { name: formatDay(from), label: [formatDay(from, { day: "numeric" }), month] };
}

export function bandName(band: string): string {
  return band === UNKNOWN_BAND ? t("reports.unknownAge") : band.replace("-", "–");
}

export function ageText(band: string): string {
  return band === UNKNOWN_BAND ? bandName(band) : t("reports.aged", { band: bandName(band) });
}

export const genderName = (gender: string): string => t(`beneficiaries.genders.${gender as Gender}`);

/** A record's name comes with its row. The keys of fixed choices are worded here. */
export function keyName(by: string, { key, name }: { key: string; name?: string | null | undefined }): string {
  if (!isDimension(by)) return choiceIn(key) ?? t(`reports.answers.${key as (typeof FIXED_ANSWERS)[number]}`);
  if (by === "gender") return genderName(key);
  if (by === "activityType") return t(`activities.types.${key as (typeof ACTIVITY_TYPES)[number]}`);
  return name ?? t(by === "group" ? "reports.noGroup" : "common.notSet");
}

export function placeText(store: DataStore, { projectId, centerId, groupId }: Filters): string {
  return joinParts(
    nameOf(store, "projects", projectId),
    nameOf(store, "centers", centerId),
    nameOf(store, "groups", groupId),
  );
}

export function minimumText({ minRate, minSessions }: { [Name in "minRate" | "minSessions"]?: unknown }): string {
  return joinParts(
    !!minRate && t("reports.withMinRate", { rate: Number(minRate) }),
    !!minSessions && t("reports.withMinSessions", { count: Number(minSessions) }),
  );
}

export interface TargetProgress {
  of: "reach" | "rate";
  label: string;
  share: number;
  valueText: string;
}

export function progressOf({
  reached,
  targetReach,
  rate,
  targetRate,
}: TargetsReport["projects"][number]): TargetProgress[] {
  const progress: TargetProgress[] = [];
  if (targetReach) {
    const percent = Math.floor((reached * 100) / targetReach);
    const valueText = t("reports.targets.reach", { reached, target: targetReach, percent });
    progress.push({ of: "reach", label: t("reports.who.reached"), share: reached / targetReach, valueText });
  }
  if (targetRate) {
    const valueText = t("reports.targets.rate", { rate: formatPercent(rate), target: targetRate });
    progress.push({ of: "rate", label: t("reports.rate"), share: (rate ?? 0) / targetRate, valueText });
  }
  return progress;
}
