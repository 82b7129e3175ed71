import type { MessageParams } from "@rollbook/core/problems/problem";
import type { RosterAnswers } from "@rollbook/core/rosters/answers";
import { type ChoiceCode, choiceMessage, type QuestionCode, questionMessage } from "@rollbook/core/rosters/messages";
import type { RosterChoice, RosterQuestion } from "@rollbook/core/rosters/roster";

export function ask(code: QuestionCode, params: MessageParams | undefined, ...choices: RosterChoice[]): RosterQuestion {
  return { ...questionMessage(code, params), choices };
}

export function choose(code: ChoiceCode, answer: RosterAnswers): RosterChoice {
  return { ...choiceMessage(code), answer };
}

/** A choice that is shown in the file's own words. */
export function chooseText(text: string, answer: RosterAnswers): RosterChoice {
  return { ...choiceMessage("as-written", { text }), answer };
}
