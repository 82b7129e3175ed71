import { isProblem } from "@rollbook/core/problems/problem";
import { linksOf, type RecordInput, writableKinds } from "@rollbook/core/records/collections";
import type { DataStore } from "@rollbook/core/store/data-store";
import { mapValues, pickBy } from "es-toolkit/object";
import { type ReactNode, useState } from "react";
import { isArchived, nameOf } from "../data/labels";
import { useStore } from "../data/use-store";
import { Button } from "../kit/button";
import { ConfirmDialog, Dialog } from "../kit/dialog";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { errorMessage } from "../messages/problems";
import { type Screened, useNavigator } from "../navigation/routes";
import { useOfferUndo } from "./undo-offers";
import { useCloseRecord } from "./use-record-actions";

/** How a record that cannot be deleted is put away instead. */
const ARCHIVING: { [C in Screened]?: RecordInput<C> } = {
  projects: { status: "archived" },
  centers: { archived: true },
  groups: { archived: true },
  programs: { archived: true },
  activities: { archived: true },
  staff: { active: false },
};

/** Undefined where a deletion also ends what no save brings back: members' scopes, groups taught, a place in a series. */
function undoOf(store: DataStore, collection: Screened, id: string): (() => Promise<void>) | undefined {
  if (collection === "beneficiaries") return () => store.run("beneficiaries.restore", { id });
  if (collection === "projects" || collection === "centers" || collection === "staff") return undefined;
  const session = collection === "sessions" && store.get("sessions", id);
  if (session && (session.seriesId || session.status !== "scheduled")) return undefined;
  const values = {
    ...pickBy({ ...store.get(collection, id) }, (_, field) => field in writableKinds(collection)),
    ...mapValues(linksOf(collection), (_, list) => store.linkedIds(collection, id, list)),
  };
  return () => store.save(collection, id, values);
}

interface Props {
  collection: Screened;
  id: string;
  /** Runs once the record is deleted or archived, before its form closes. */
  onDone(): void;
}

function Refusal({ collection, id, error, onDone, onClose }: Props & { error: unknown; onClose(): void }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const archiving = !isArchived(store.get(collection, id) ?? {}) && ARCHIVING[collection];
  const archive = async (values: RecordInput<Screened>): Promise<void> => {
    onClose();
    if (!(await attempt(store.save(collection, id, values), t("common.saved")))) return;
    onDone();
    navigator.goBack();
  };
  const hasOwnWords = isProblem(error, "in-use") && (collection === "staff" || collection === "departments");
  return (
    <Dialog title={t("common.undeletable", { name: nameOf(store, collection, id) ?? "" })} onClose={onClose}>
      <Text>{hasOwnWords ? t(`${collection}.inUse`) : errorMessage(error)}</Text>
      {archiving && (
        <Button
          kind="primary"
          label={t(collection === "staff" ? "staff.inactive" : "common.archive")}
          onPress={() => archive(archiving)}
        />
      )}
      <Button label={t("common.keep")} onPress={onClose} />
    </Dialog>
  );
}

/** Asks only about a deletion that would work. Otherwise it says why not, and offers to archive. */
export function DeleteButton(props: Props): ReactNode {
  const { collection, id, onDone } = props;
  const store = useStore();
  const closeRecord = useCloseRecord();
  const offerUndo = useOfferUndo();
  const [verdict, setVerdict] = useState<"deletable" | { error: unknown }>();
  const name = nameOf(store, collection, id) ?? "";
  const rehearse = (): Promise<void> =>
    store.rehearse(`${collection}.delete`, { id }).then(
      () => setVerdict("deletable"),
      (error: unknown) => setVerdict({ error }),
    );
  const remove = async (): Promise<void> => {
    const undo = undoOf(store, collection, id);
    const label = t("common.deletedName", { name });
    if (!(await attempt(store.run(`${collection}.delete`, { id }), undo ? undefined : label))) return;
    if (undo) offerUndo({ label, undo });
    onDone();
    closeRecord(id);
  };
  const consequence = (): string =>
    collection === "beneficiaries"
      ? t("beneficiaries.deleteBody")
      : t(undoOf(store, collection, id) ? "common.deleteUndoable" : "common.deleteBody");
  const close = (): void => setVerdict(undefined);
  return (
    <>
      <Button kind="quiet" destructive label={t("common.delete")} onPress={rehearse} />
      {verdict === "deletable" ? (
        <ConfirmDialog
          title={t("common.deleteTitle", { name })}
          body={consequence()}
          label={t("common.delete")}
          onPress={remove}
          onClose={close}
        />
      ) : (
        verdict && <Refusal {...props} error={verdict.error} onClose={close} />
      )}
    </>
  );
}
