import type { ProblemDocument } from "@rollbook/core/problems/problem";
import { type FieldError, isProblem, Problem } from "@rollbook/core/problems/problem";
import { useRef, useState } from "react";
import { proxy, useSnapshot } from "valtio";
import { useAccount } from "../accounts/use-account";
import type { FieldProps } from "../kit/field-frame";
import { errorMessage, fieldMessage } from "../messages/problems";

export interface Form<Values> {
  values: Values;
  /** Only what the user changed. */
  edits: Partial<Values>;
  /** Whether the edits are from an earlier visit. */
  restored: boolean;
  busy: boolean;
  hasErrors: boolean;
  /** A refusal that belongs to no field on the screen. */
  failure(): string | undefined;
  field<Name extends keyof Values & string>(name: Name, label: string): FieldProps<Values[Name]>;
  set(changes: Partial<Values>): void;
  reset(): void;
  /** Runs `save`, and shows its refusal if there is one. Resolves to whether it worked. */
  submit(save: () => Promise<unknown>): Promise<boolean>;
}

interface Options<Values> {
  /** The values that the user has not changed. They may follow from the edits, as a center does from a group. */
  defaults(edits: Partial<Values>): Values;
  /** Edits that the form opens with, such as those of a refused write. */
  startingEdits?: Partial<Values> | undefined;
  /** A refusal that it opens with. */
  startingProblem?: ProblemDocument | undefined;
  /** Keeps the edits under this key when the user leaves. Forms with passwords have none. */
  draftKey?: string;
  /** The form's own name for a field that a refusal names. */
  fieldOf?(path: string): string;
  describeFailure?(error: unknown): string | undefined;
}

export function useForm<Values extends object>({
  defaults,
  startingEdits,
  startingProblem,
  draftKey,
  fieldOf = String,
  describeFailure,
}: Options<Values>): Form<Values> {
  const account = useAccount();
  const [drafts] = useState(() => (draftKey ? account.drafts : proxy<typeof account.drafts>({})));
  const key = draftKey ?? "";
  // A text field needs its value in the same tick, or the caret jumps.
  const edits = { ...startingEdits, ...useSnapshot(drafts, { sync: true })[key] } as Partial<Values>;
  const [restored, setRestored] = useState(key in drafts);
  const [refusal, setRefusal] = useState<{ error: unknown; fields: FieldError[] } | undefined>(
    () => startingProblem && { error: new Problem(startingProblem.code), fields: startingProblem.errors ?? [] },
  );
  const [corrected, setCorrected] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);

  const values = { ...defaults(edits), ...edits };
  const shownFields = new Set<string>();
  let focusTaken = false;
  const set = (changes: Partial<Values>): void => {
    drafts[key] = { ...drafts[key], ...changes };
    if (refusal) setCorrected([...corrected, ...Object.keys(changes)]);
  };
  const reset = (): void => {
    delete drafts[key];
    setRestored(false);
    setRefusal(undefined);
  };

  return {
    ...{ values, edits, restored, busy, set, reset },
    hasErrors: refusal !== undefined,
    field(name, label) {
      const error = refusal?.fields.find(({ field }) => field === name);
      const takesFocus = error && !focusTaken;
      focusTaken ||= !!error;
      shownFields.add(name);
      return {
        label,
        source: { draftKey, name },
        value: values[name],
        onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
        error: error && !corrected.includes(name) ? fieldMessage(error) : undefined,
        focusRequest: takesFocus ? refusal : undefined,
      };
    },
    failure() {
      if (!refusal) return undefined;
      if (refusal.fields.length === 0) return describeFailure?.(refusal.error) ?? errorMessage(refusal.error);
      return (
        refusal.fields
          .filter(({ field }) => !shownFields.has(field))
          .map(fieldMessage)
          .join(". ") || undefined
      );
    },
    async submit(save) {
      if (submitting.current) return false;
      submitting.current = true;
      setBusy(true);
      try {
        await save();
        reset();
        return true;
      } catch (error) {
        setRefusal({
          error,
          fields: isProblem(error) ? error.errors.map((entry) => ({ ...entry, field: fieldOf(entry.field) })) : [],
        });
        setCorrected([]);
        return false;
      } finally {
        submitting.current = false;
        setBusy(false);
      }
    },
  };
}
