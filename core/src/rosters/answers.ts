import { type } from "../records/schema";
import type { RosterField } from "./fields";

export const DATE_ORDERS = ["day-first", "month-first"] as const;

/** The schema of what a user may answer, for a route to check it with. */
export const rosterAnswers = type({
  "+": "reject",
  "sheet?": "string",
  /** The number of the row with the column titles, or 0 if there is none. */
  "headerRow?": "number.integer >= 0",
  /** By column letter. Null leaves a column out, and a column that is not named keeps its own match. */
  "columns?": type({ "[string]": type("string | null").as<RosterField | null>() }),
  "dateOrder?": type.enumerated(...DATE_ORDERS),
  /** Whether to undo a spreadsheet program's swap of day and month. */
  "swapDates?": "boolean",
  /** The gender that the letter M stands for. */
  "letterM?": "'m' | 'f'",
});

export type RosterAnswers = typeof rosterAnswers.infer;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The answers so far, with a choice's `answer` or a remapping added. */
export function withAnswer(answers: RosterAnswers, answer: RosterAnswers): RosterAnswers {
  // What was said about one sheet does not hold for another.
  if (answer.sheet !== undefined && answer.sheet !== answers.sheet) return answer;
  return { ...answers, ...answer, columns: { ...answers.columns, ...answer.columns } };
}
