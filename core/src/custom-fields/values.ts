import type { Row } from "../records/entities";
import type { Kind } from "../records/field";
import { choice, day, flag, optional, text } from "../records/field";
import { EVERYTHING } from "../records/filter";
import { parseGiven } from "../records/parse-fields";
import type { Edit } from "../records/rules";
import { type } from "../records/schema";

export type CustomValues = Record<string, string | number | boolean>;
type Definition = Row<"customFields">;
type Holder = { custom?: CustomValues | undefined; privateCustom?: CustomValues | undefined };

export const customText = text(500);
const number: Kind<number> = { schema: type.number.narrow(Number.isFinite), error: "not-number" };

function kindOf({ type: kind, choices }: Definition): Kind<unknown> {
  const kinds: Record<Definition["type"], () => Kind<unknown>> = {
    text: () => customText,
    number: () => number,
    date: () => day,
    yesNo: () => flag,
    choice: () => choice(choices),
  };
  return optional(kinds[kind]());
}

export function customValuesOf({ custom, privateCustom }: Holder): CustomValues {
  return { ...custom, ...privateCustom };
}

/** Private values are stored apart, so that the mask for personal details withholds them. */
export function holderOf({ isPrivate }: Pick<Definition, "isPrivate">): keyof Holder {
  return isPrivate ? "privateCustom" : "custom";
}

export function storeCustomValues(
  values: Record<string, unknown>,
  definitions: Definition[],
): Required<Holder> & Pick<Row<"beneficiaries">, "custom" | "privateCustom"> {
  const stored = { custom: {} as CustomValues, privateCustom: {} as CustomValues };
  for (const { id, isPrivate } of definitions) {
    if (values[id] != null) stored[holderOf({ isPrivate })][id] = values[id] as CustomValues[string];
  }
  return stored;
}

/** Values merge one by one, as fields do: those omitted stay, and null clears. */
export async function mergeCustomValues({ transaction, before, draft, errors }: Edit<"beneficiaries">): Promise<void> {
  const stored = customValuesOf(before ?? {});
  const changed = (["custom", "privateCustom"] as const)
    .flatMap((field) => Object.entries(draft[field] ?? {}))
    .filter(([id, value]) => value !== stored[id]);
  const definitions =
    changed.length > 0 || Object.keys(stored).length > 0 ? await transaction.find("customFields", EVERYTHING) : [];
  const kinds = Object.fromEntries(definitions.map((definition) => [definition.id, kindOf(definition)]));
  const given = parseGiven(kinds, Object.fromEntries(changed), errors.within("custom"));
  Object.assign(draft, storeCustomValues({ ...stored, ...given }, definitions));
}
