import { FIELD_ERRORS } from "../problems/catalogue";
import { fillIn, type MessageParams } from "../problems/problem";

/** Why a whole file cannot be read. */
export const ROSTER_REFUSALS = {
  "empty-file": "This file is empty",
  "file-too-large": "This file is larger than 20 MB. Remove its pictures, or split it.",
  "unpacks-too-large": "This workbook holds more than 200 MB once unpacked. Copy the list into a new one, or split it.",
  "too-many-rows": "This file has more than 100,000 rows. Split it.",
  "too-many-cells": "This file has cells far to the right of the list or far below it. Copy the list into a new file.",
  "too-complex": "This file takes too much time or memory to read. Copy the list into a new file, or split it.",
  "old-excel": "This is an old Excel (.xls) or other Office file. Save the list as .xlsx or CSV.",
  "password-protected": "This workbook is protected by a password. Save a copy without one.",
  pdf: "This is a PDF, not a spreadsheet. Use the .xlsx or CSV file that it was made from.",
  image: "This is a picture, not a spreadsheet. Use an .xlsx or CSV file.",
  "other-format": "This is not an .xlsx or CSV file. Open it in a spreadsheet program and save it as one of those.",
  damaged: "This workbook is damaged or incomplete. Open it in a spreadsheet program and save it again.",
  "broken-quotes": "A quotation mark in row {{row}} is not closed where its cell ends. Correct or remove it.",
  "second-table":
    "Row {{row}} holds other column titles than row {{headerRow}}. Keep one list, with one row of titles.",
  "no-such-sheet": "This file has no sheet named “{{sheet}}” with anything in it",
  "no-such-column": "Column {{column}} is empty, or cannot hold “{{field}}”",
} as const;

/** What the reader will not guess. */
export const ROSTER_QUESTIONS = {
  sheet: "Which sheet holds the list?",
  "header-row": "Rollbook found no column titles that it knows. Does row {{row}} hold the titles?",
  "name-column": "Which column holds the names?",
  "two-columns": "Columns {{columns}} could each be “{{title}}”. Which one is it?",
  "date-order": "In dates like {{example}} (row {{row}}, column {{column}}), does the day or the month come first?",
  "swapped-dates":
    "The spreadsheet program may have swapped day and month in column {{column}}. Which date is meant in row {{row}}?",
  "letter-m": "Does M in column {{column}} stand for male (masculino) or female (mujer)?",
} as const;

/** The choices that are not just a sheet's name, a column's title or a date. */
export const ROSTER_CHOICES = {
  "has-titles": "Yes, it holds the titles",
  "no-titles": "No, the list has no titles",
  "day-first": "Day first",
  "month-first": "Month first",
  male: "Male",
  female: "Female",
  "as-written": "{{text}}",
} as const;

/** What only a spreadsheet gets wrong. Like `FIELD_ERRORS`, they never quote the value. */
export const ROSTER_ERRORS = {
  "not-yes-no": "Enter yes or no",
  "not-number": "Enter a number",
  "ambiguous-number": "This could be thousands or decimals. Remove the separator, or add a zero after the decimals.",
  "not-age": "Enter an age in years, from 0 to 120",
  "not-code": "Enter a Rollbook code, like B-00042, or leave this empty for a new person",
  "other-date-order": "This date has its day and month the other way round from the rest",
  "rounded-number": "The spreadsheet program rounded this long number. Format the column as text and type it again.",
  "formula-error": "This cell shows a formula's error instead of a value",
  "lost-letters": "Some letters were lost when the file was saved. Save the original as .xlsx or as CSV UTF-8.",
  "extra-cells":
    "This row has more cells than there are titles. Put quotation marks around text with a separator in it.",
  "same-as-row": "Row {{row}} has the same one",
} as const;

const ROW_ERRORS = { ...FIELD_ERRORS, ...ROSTER_ERRORS };

export type RefusalCode = keyof typeof ROSTER_REFUSALS;
export type QuestionCode = keyof typeof ROSTER_QUESTIONS;
export type ChoiceCode = keyof typeof ROSTER_CHOICES;
export type RowErrorCode = keyof typeof ROW_ERRORS;

/** `message` is in English. `code` and `params` let the app say it in the user's language. */
export interface Message<Code extends string> {
  code: Code;
  message: string;
  params?: MessageParams;
}

function messagesFrom<Code extends string>(
  catalogue: Record<Code, string>,
): (code: Code, params?: MessageParams) => Message<Code> {
  return (code, params) => {
    const message = fillIn(catalogue[code], params);
    return { code, message, ...(params && { params }) };
  };
}

export const refusalMessage = messagesFrom(ROSTER_REFUSALS);
export const questionMessage = messagesFrom(ROSTER_QUESTIONS);
export const choiceMessage = messagesFrom(ROSTER_CHOICES);
export const rowErrorMessage = messagesFrom(ROW_ERRORS);
