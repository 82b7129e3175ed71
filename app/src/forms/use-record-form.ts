import { linksOf, type RecordInput } from "@rollbook/core/records/collections";
import type { SaveInput } from "@rollbook/core/records/save-record";
import { mapValues } from "es-toolkit/object";
import { v4 as newId } from "uuid";
import { useAccount } from "../accounts/use-account";
import { useRecord, useStore } from "../data/use-store";
import type { FieldProps } from "../kit/field-frame";
import type { en } from "../messages/en";
import { t } from "../messages/i18n";
import { toastDone } from "../messages/problems";
import { type FormParams, type Screened, useParams } from "../navigation/routes";
import { useRefused } from "../sync/use-refused";
import { type Form, useForm } from "./use-form";

type Labelled<C extends Screened> = keyof RecordInput<C> & keyof typeof en.fields;

export interface RecordForm<C extends Screened> extends Form<RecordInput<C>> {
  collection: C;
  /** Set when an existing record is being edited. */
  id: string | undefined;
  draftKey: string;
  /** Like `field`, with the field's usual label. */
  input<Name extends Labelled<C>>(name: Name): FieldProps<RecordInput<C>[Name]>;
  save(): Promise<boolean>;
}

/** The form of the current route, for a new record or an existing one. `defaults` fills a new one. */
export function useRecordForm<C extends Screened>(
  collection: C,
  defaults: (params: FormParams, edits: RecordInput<C>) => RecordInput<C>,
  /** Runs once the record is saved, and cannot undo that. */
  afterSave?: (id: string) => Promise<void>,
): RecordForm<C> {
  const { drafts } = useAccount();
  const store = useStore();
  const params = useParams<FormParams>();
  const { id, forDraft, forField, ...under } = params;
  const refused = useRefused<SaveInput>();
  const record = useRecord(collection, id);
  const lists = mapValues(linksOf(collection), (_, list) => (id ? store.linkedIds(collection, id, list) : []));
  const draftKey = [store.membership.member.id, collection, id, ...Object.values(under)].join("/");
  const form = useForm<RecordInput<C>>({
    draftKey,
    startingEdits: refused?.input.values as RecordInput<C> | undefined,
    startingProblem: refused?.problem,
    defaults: (edits) => ({ ...lists, ...(id ? record : defaults(params, edits)) }) as RecordInput<C>,
  });

  const handToParent = (createdId: string): void => {
    const parent = forDraft && drafts[forDraft];
    if (!parent || !forField) return;
    const chosen = parent[forField];
    parent[forField] = Array.isArray(chosen) ? [...chosen, createdId] : createdId;
  };
  const save = async (): Promise<void> => {
    const savedId = id ?? refused?.input.id ?? newId();
    // Only edits are sent, so that two people can change different fields. JSON drops the draft's proxies.
    const values = JSON.parse(JSON.stringify(id ? form.edits : form.values));
    await (refused ? store.resend(refused.id, { ...refused.input, values }) : store.save(collection, savedId, values));
    handToParent(savedId);
    toastDone(t("common.saved"));
    await afterSave?.(savedId);
  };
  return {
    ...form,
    collection,
    id,
    draftKey,
    input: (name) => form.field(name, t(`fields.${name as keyof typeof en.fields}`)),
    save: () => form.submit(save),
  };
}
