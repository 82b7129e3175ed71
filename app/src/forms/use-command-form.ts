import { useRoute } from "@react-navigation/native";
import type { CommandInput, CommandName } from "@rollbook/core/commands/registry";
import type { FormInput } from "@rollbook/core/records/record-commands";
import { useStore } from "../data/use-store";
import { useParams } from "../navigation/routes";
import { runOrResend, useRefused } from "../sync/use-refused";
import { draftKeyOf } from "./kept-drafts";
import type { Form } from "./use-form";
import { useForm } from "./use-form";

type FormCommand = { [Name in CommandName]: FormInput extends CommandInput<Name> ? Name : never }[CommandName];

export interface CommandForm<Values> extends Form<Values> {
  /** Resolves to whether the command was taken. */
  run(name: FormCommand, values: object): Promise<boolean>;
}

/** The form of a command that is aimed at the route's record. It can also correct a refused one. */
export function useCommandForm<Values extends object>(
  defaults: (edits: Partial<Values>) => Values,
): CommandForm<Values> {
  const store = useStore();
  const route = useRoute();
  const params = useParams();
  const refused = useRefused<FormInput>();
  const form = useForm<Values>({
    draftKey: draftKeyOf(store, route.name, ...Object.values(params)),
    startingEdits: refused?.input.values,
    startingProblem: refused?.problem,
    defaults,
  });
  return {
    ...form,
    run: (name, values) => form.submit(() => runOrResend(store, { name, input: { id: params.id, values } }, refused)),
  };
}
