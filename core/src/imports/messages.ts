import { FIELD_ERRORS } from "../problems/catalogue";
import { FIELD_TITLES } from "../rosters/fields";
import { ROSTER_CHOICES, ROSTER_ERRORS, ROSTER_QUESTIONS, ROSTER_REFUSALS } from "../rosters/messages";
import { IMPORT_ERRORS } from "./options";

/** What the app's preview and the server's spreadsheets both say. Its translations are in `languages/`. */
export const rosters = {
  titles: FIELD_TITLES,
  refusals: ROSTER_REFUSALS,
  questions: ROSTER_QUESTIONS,
  choices: ROSTER_CHOICES,
  errors: { ...FIELD_ERRORS, ...ROSTER_ERRORS, ...IMPORT_ERRORS },
} as const;
