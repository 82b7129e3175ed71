import { pick } from "es-toolkit/object";
import { LANGUAGES } from "../languages/languages";
import { invalid } from "../problems/problem";
import { GENDERS } from "../records/choices";
import {
  choice,
  count,
  day,
  id,
  idSchema,
  type Kind,
  optional,
  percent,
  text,
  type ValuesOf,
  withInitial,
} from "../records/field";
import { parseFields } from "../records/parse-fields";
import { type } from "../records/schema";
import { BAND_SETS } from "./age-bands";
import { COMPARISONS, SESSION_STATES, TREND_UNITS } from "./attendance";
import { DIMENSION_NAMES, SUBSET_NAMES } from "./participants";
import { PERIODS } from "./ranges";

export const PEOPLE_ORDERS = ["code", "rate", "absences"] as const;
export const EXPORT_FORMATS = ["zip", "xlsx"] as const;

/** A query string holds its numbers as text. */
function inDigits(kind: Kind<number>): Kind<number> {
  const schema = type(/^\d+$/).pipe((digits, context) =>
    kind.schema(Number(digits)) instanceof type.errors ? context.error("in range") : Number(digits),
  );
  return { ...kind, schema };
}

export const REPORT_FILTER = {
  from: optional(day),
  to: optional(day),
  period: optional(choice(PERIODS)),
  projectId: optional(id),
  centerId: optional(id),
  groupId: optional(id),
};

const unit = optional(choice(TREND_UNITS));
const page = withInitial(1, inDigits(count));
const dimension = choice<string>(DIMENSION_NAMES);
/** Or the id of a custom field. */
const by = optional({ ...dimension, schema: type.enumerated(...DIMENSION_NAMES).or(idSchema) });
const counting = {
  ...REPORT_FILTER,
  bands: optional(choice(BAND_SETS)),
  minRate: optional(inDigits(percent)),
  minSessions: optional(inDigits(count)),
};
const exporting = { ...counting, names: withInitial("with", choice(["with", "without"])) };

/** What each route under `/reports` takes. */
export const QUERIES = {
  attendance: { ...REPORT_FILTER, unit },
  comparison: { ...REPORT_FILTER, by: withInitial("center", choice(COMPARISONS)) },
  reach: { ...counting, by },
  targets: REPORT_FILTER,
  staff: REPORT_FILTER,
  "staff-days": { ...REPORT_FILTER, staffId: optional(id), page },
  sessions: {
    ...REPORT_FILTER,
    state: withInitial("held", choice(SESSION_STATES)),
    beneficiaryId: optional(id),
    ungrouped: optional(choice(["true"])),
    page,
  },
  people: {
    ...counting,
    who: withInitial("marked", choice(SUBSET_NAMES)),
    gender: optional(choice(GENDERS)),
    band: optional(text(12)),
    by,
    key: optional(text(100)),
    order: withInitial("code", choice(PEOPLE_ORDERS)),
    page,
  },
  printable: { ...exporting, unit, by },
  export: {
    ...exporting,
    format: withInitial("zip", choice(EXPORT_FORMATS)),
    language: optional(choice(LANGUAGES)),
    ticket: optional(id),
  },
};

export type QueryName = keyof typeof QUERIES;
export type ReportFilter = ValuesOf<typeof REPORT_FILTER>;

export type ReportQuery<Name extends QueryName> = ValuesOf<(typeof QUERIES)[Name]>;
/** A query as a URL holds it. */
export type Asked<Name extends QueryName> = { [Field in keyof (typeof QUERIES)[Name]]?: string | undefined };

/** Leaves out what the route does not take. */
export function takenBy<Name extends QueryName>(name: Name, asked: Asked<Name>): Asked<Name> {
  return pick(asked as Record<string, string>, Object.keys(QUERIES[name]));
}

export function parseQuery<Name extends QueryName>(name: Name, input: unknown): ReportQuery<Name> {
  const query = parseFields(QUERIES[name], input);
  const { from, to } = query as ReportFilter;
  if (from && to && to < from) throw invalid("to", "ends-before-start");
  return query;
}
