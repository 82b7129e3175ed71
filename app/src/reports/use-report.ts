import { type FieldError, isProblem } from "@rollbook/core/problems/problem";
import { fetchReport, type Reply, type ReportName } from "@rollbook/core/reports/api";
import { type Asked, takenBy } from "@rollbook/core/reports/queries";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { type Answer, useAnswer } from "../data/use-online";
import { fieldMessage } from "../messages/problems";

function ask<Name extends ReportName>(online: OnlineApi, [name, asked]: [Name, Asked<Name>]): Promise<Reply<Name>> {
  return fetchReport(online, name, asked);
}

/** Asks again only when something changes that this report takes. */
export function useReport<Name extends ReportName>(name: Name, asked: Asked<Name>): Answer<Reply<Name>> {
  return useAnswer(ask<Name>, [name, takenBy(name, asked)]);
}

export function fieldErrorsOf({ error }: Answer<unknown>): FieldError[] {
  return isProblem(error) ? error.errors : [];
}

export function errorAt(field: string, answer: Answer<unknown>): string | undefined {
  const error = fieldErrorsOf(answer).find((candidate) => candidate.field === field);
  return error && fieldMessage(error);
}
