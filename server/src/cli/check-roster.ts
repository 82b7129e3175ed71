import { readFile, stat } from "node:fs/promises";
import { dayAt, isDay } from "@rollbook/core/calendar/days";
import { DATE_ORDERS, type RosterAnswers } from "@rollbook/core/rosters/answers";
import { ROSTER_KINDS, type RosterField, type RosterKind } from "@rollbook/core/rosters/fields";
import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { ROSTER_REFUSALS } from "@rollbook/core/rosters/messages";
import { Command, InvalidArgumentError, Option } from "commander";
import { readRoster } from "../rosters/rosters";
import { cannot, OperatorError } from "./operator-error";

type Remapping = RosterAnswers["columns"];

interface Flags extends Omit<RosterAnswers, "columns"> {
  kind: RosterKind;
  today?: string;
  column?: Remapping;
}

function parseToday(text: string): string {
  if (!isDay(text)) throw new InvalidArgumentError("Use a date like 2027-03-01.");
  return text;
}

function parseRow(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError("Use a row's number, or 0.");
  return Number(text);
}

function parseColumn(text: string, earlier: Remapping): Remapping {
  const [, letter, field] = /^([a-z]+)=(\w*)$/i.exec(text) ?? [];
  if (!letter) throw new InvalidArgumentError("Use a column's letter and a field, like B=fullName.");
  return { ...earlier, [letter.toUpperCase()]: (field as RosterField) || null };
}

async function load(path: string): Promise<Buffer> {
  const unreadable = cannot(`read ${path}`);
  const { size } = await stat(path).catch(unreadable);
  if (size > ROSTER_LIMITS.bytes) throw new OperatorError(ROSTER_REFUSALS["file-too-large"]);
  return readFile(path).catch(unreadable);
}

async function checkRoster(path: string, { kind, today, column, ...answers }: Flags): Promise<void> {
  const { refusal, ...roster } = await readRoster(await load(path), {
    kind,
    today: today ?? dayAt(Date.now(), "system"),
    answers: { ...answers, columns: column },
  });
  if (refusal) throw new OperatorError(refusal.message);
  console.log(JSON.stringify(roster, null, 2));
}

export function checkRosterCommand(): Command {
  return new Command("check-roster")
    .description("Read a spreadsheet as the import does, and print its people, problems and questions as JSON.")
    .argument("<file>", "an .xlsx or CSV file")
    .addOption(new Option("--kind <kind>", "whom the file lists").choices(ROSTER_KINDS).default("beneficiaries"))
    .option("--sheet <name>", "the sheet to read")
    .option("--header-row <number>", "the row with the column titles, or 0 for none", parseRow)
    .option(
      "--column <letter=field>",
      "what a column holds, like B=fullName; B= leaves it out; repeatable",
      parseColumn,
    )
    .addOption(new Option("--date-order <order>", "how to read 03/04/2015").choices(DATE_ORDERS))
    .option("--swap-dates", "undo a spreadsheet program's swap of day and month")
    .option("--no-swap-dates", "take date cells as they are")
    .addOption(new Option("--letter-m <gender>", "the gender that M stands for").choices(["m", "f"]))
    .option("--today <date>", "the day on which ages are given (default: this computer's)", parseToday)
    .action(checkRoster);
}
