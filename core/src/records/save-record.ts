import { difference, union } from "es-toolkit/array";
import { omit, omitBy, pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import type { Transaction } from "../commands/transaction";
import { FieldErrors } from "../problems/problem";
import { type Collection, linksFrom, linksOf, writableKinds } from "./collections";
import { type AnyRow, type EntityName, fieldsOf, type Row } from "./entities";
import type { Kinds } from "./field";
import { isIn } from "./filter";
import { asObject, fillOmitted, parseGiven } from "./parse-fields";
import type { Edit, RecordRules } from "./rules";

export interface SaveInput {
  id: string;
  values: object;
  /** Refuse to create, so that a late edit cannot bring a deleted record back. */
  updateOnly?: boolean;
  /** The record's lists as the author saw them. Only what differs from these is then added or removed. */
  seen?: Record<string, string[]>;
}

type Values = Record<string, unknown>;

/** A record that was read may be sent back as it is, so these are passed over. */
const BOOKKEEPING = ["id", "orgId", "version", "updatedAt", "present", "absent", "late", "excused"];

/** Drops each reference that is not to a record in the actor's reach. Those already stored are trusted. */
async function checkReferences(
  transaction: Transaction,
  kinds: Kinds,
  given: Values,
  before: Values,
  errors: FieldErrors,
): Promise<void> {
  for (const [name, value] of Object.entries(given)) {
    const entity = kinds[name]?.references as EntityName | undefined;
    // Only Admins can read members, so the staff rules check that reference themselves.
    if (!entity || entity === "members" || value === null) continue;
    const stored = new Set([before[name]].flat());
    const ids = [value as string | string[]].flat().filter((id) => !stored.has(id));
    const found = await transaction.find(entity, transaction.readable(entity, isIn("id", ids)));
    if (found.length === ids.length) continue;
    errors.add(name, "unknown-reference");
    delete given[name];
  }
}

/** Rewrites each given list so that it keeps what others added or removed since it was seen. Returns the stored lists. */
async function mergeLists(
  transaction: Transaction,
  collection: Collection,
  id: string,
  given: Values,
  seen: Record<string, string[]>,
): Promise<Values> {
  const lists: Values = {};
  for (const [name, link] of Object.entries(linksOf(collection))) {
    const [sent, base] = [given[name] as string[] | undefined, seen[name]];
    if (!sent || !base) continue;
    const filter = transaction.readable(link.through, linksFrom(link, [id], transaction.day) as never);
    const stored = ((await transaction.find(link.through, filter)) as AnyRow[]).map((row) =>
      String(row[link.otherField]),
    );
    lists[name] = stored;
    given[name] = union(difference(stored, difference(base, sent)), difference(sent, base));
  }
  return lists;
}

/** Ignoring a value for a field that the caller cannot set would report a change that never happened. */
function checkDerived(sent: Values, draft: Values, errors: FieldErrors): void {
  for (const [name, value] of Object.entries(sent)) {
    if (value != null && name in draft && !isEqual(value, draft[name])) errors.add(name, "read-only");
  }
}

/** Creates or updates a record, after checking every field, every reference and the scope. */
export async function saveRecord<C extends Collection>(
  transaction: Transaction,
  rules: RecordRules<C>,
  { id, values, updateOnly, seen = {} }: SaveInput,
): Promise<void> {
  const { collection } = rules;
  const isUpdate = updateOnly || (await transaction.get(collection, id)) !== undefined;
  if (!isUpdate) transaction.require(`${collection as Collection}.create`);
  const before = isUpdate ? await transaction.target(collection, id) : undefined;

  const errors = new FieldErrors();
  const fields = fieldsOf(collection);
  const kinds = writableKinds(collection);
  const linkNames = Object.keys(linksOf(collection));
  const sent: Values = omit(asObject(values), BOOKKEEPING);
  const derivedNames = Object.keys(fields).filter((name) => fields[name]?.derived);
  const given: Values = parseGiven(kinds, omit(sent, derivedNames), errors);
  const lists = await mergeLists(transaction, collection, id, given, seen);
  await checkReferences(transaction, kinds, given, { ...before, ...lists }, errors);

  const kept = omitBy({ ...before } as Values, (_, name) => errors.has(name));
  const draft: Values = { version: 0, ...kept, ...omit(given, linkNames), id };
  const edit = { transaction, id, before, draft, links: pick(given, linkNames), errors } as unknown as Edit<C>;
  await rules.suggest?.(edit);
  if (!before) Object.assign(draft, fillOmitted(fields, draft, errors));
  await rules.check?.(edit);
  checkDerived(pick(sent, derivedNames), draft, errors);
  errors.throwIfAny();

  const after = draft as Row<C>;
  await transaction.write(collection, { before, after });
  // A new record may come into scope through its links; an existing one may be handed on by removing them.
  if (before) await transaction.requireWritable(collection, id);
  await rules.afterSave?.(transaction, after, edit);
  if (!before) await transaction.requireWritable(collection, id);
}
