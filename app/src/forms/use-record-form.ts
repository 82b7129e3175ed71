import type { CommandName } from "@rollbook/core/commands/registry";
import { linksOf, type RecordInput } from "@rollbook/core/records/collections";
import type { SaveInput } from "@rollbook/core/records/save-record";
import { mapValues, pick } from "es-toolkit/object";
import { useEffect } from "react";
import { v4 as newId } from "uuid";
import { useAccount } from "../accounts/use-account";
import { useRecord, useStore } from "../data/use-store";
import type { FieldProps } from "../kit/field-frame";
import type { en } from "../messages/en";
import { t } from "../messages/i18n";
import { showDone } from "../messages/outcomes";
import { type FormParams, type Screened, useParams } from "../navigation/routes";
import { runOrResend, useRefused } from "../sync/use-refused";
import { draftKeyOf } from "./kept-drafts";
import { type Form, useForm } from "./use-form";

/** What a form sends: the values of an ordinary save, or another command in its place. */
export type FormWrite = { values: object } | { name: CommandName; input: object };

interface Options<Values> {
  /** Runs once the record is saved, and cannot undo that. */
  afterSave?(id: string): Promise<void>;
  toWrite?(values: Values, id: string | undefined): FormWrite;
}

export interface RecordForm<C extends Screened, Values = RecordInput<C>> extends Form<Values> {
  collection: C;
  /** Set when an existing record is being edited. */
  id: string | undefined;
  draftKey: string;
  /** Like `field`, with the field's usual label. */
  input<Name extends keyof Values & keyof typeof en.fields>(name: Name): FieldProps<Values[Name]>;
  /** Resolves to the record's id, unless it was refused. */
  save(): Promise<string | undefined>;
}

/** The form of the current route, for a new record or an existing one. `defaults` fills a new one. */
export function useRecordForm<C extends Screened, Extra = unknown>(
  collection: C,
  defaults: (params: FormParams, edits: RecordInput<C> & NoInfer<Extra>) => RecordInput<C> & NoInfer<Extra>,
  { afterSave, toWrite = (values) => ({ values }) }: Options<RecordInput<C> & NoInfer<Extra>> = {},
): RecordForm<C, RecordInput<C> & Extra> {
  type Values = RecordInput<C> & Extra;
  const { drafts } = useAccount();
  const store = useStore();
  const params = useParams<FormParams>();
  const { id, forDraft, forField, ...under } = params;
  const refused = useRefused<SaveInput>();
  const record = useRecord(collection, id);
  const lists = mapValues(linksOf(collection), (_, list) => (id ? store.linkedIds(collection, id, list) : []));
  const draftKey = draftKeyOf(store, collection, id, ...Object.values(under));
  const form = useForm<Values>({
    draftKey,
    startingEdits: refused?.input.values as Values | undefined,
    startingProblem: refused?.problem,
    defaults: (edits) => ({ ...lists, ...(id ? record : defaults(params, edits as Values)) }) as Values,
  });

  // A list may change under an open form, and what arrives then must not count as something that the user removed.
  const { seen = {}, ...edits } = form.edits as { seen?: Record<string, string[]> };
  const justEdited = Object.keys(lists).filter((list) => id && list in edits && !seen[list]);
  useEffect(() => {
    if (justEdited.length > 0)
      form.set({ seen: { ...seen, ...pick(lists, justEdited) } } as unknown as Partial<Values>);
  });

  const handToParent = (createdId: string): void => {
    const parent = forDraft && drafts[forDraft];
    if (!parent || !forField) return;
    const chosen = parent[forField];
    parent[forField] = Array.isArray(chosen) ? [...chosen, createdId] : createdId;
  };
  const refusedSave = refused?.name === `${collection}.save` ? refused : undefined;
  const saveAs = async (savedId: string): Promise<void> => {
    // Only edits are sent, so that two people can change different fields. JSON drops the draft's proxies.
    const write = toWrite(JSON.parse(JSON.stringify(id ? edits : form.values)), id);
    if ("name" in write) await runOrResend(store, write, refused);
    else if (refusedSave) await store.resend(refusedSave.id, { ...refusedSave.input, ...write });
    else await store.save(collection, savedId, write.values as RecordInput<C>, JSON.parse(JSON.stringify(seen)));
    handToParent(savedId);
    showDone(t("common.saved"));
    await afterSave?.(savedId);
  };
  return {
    ...form,
    collection,
    id,
    draftKey,
    input: (name) => form.field(name, t(`fields.${name as keyof typeof en.fields}`)),
    async save() {
      const savedId = id ?? refusedSave?.input.id ?? newId();
      return (await form.submit(() => saveAs(savedId))) ? savedId : undefined;
    },
  };
}
