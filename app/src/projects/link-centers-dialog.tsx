import { xor } from "es-toolkit/array";
import { type ReactNode, useState } from "react";
import { useStore } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import { OptionDialog } from "../kit/option-dialog";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useRecordActions } from "../records/use-record-actions";

export function LinkCentersDialog({ projectId, onClose }: { projectId: string; onClose(): void }): ReactNode {
  const store = useStore();
  const create = useRecordActions().create("centers", { projectId });
  const [linked] = useState(() => store.linkedIds("projects", projectId, "centerIds"));
  const [centerIds, setCenterIds] = useState(linked);
  const save = async (): Promise<void> => {
    if (await attempt(store.save("projects", projectId, { centerIds }, { centerIds: linked }), t("common.saved")))
      onClose();
  };
  const closeAndCreate = (): void => {
    onClose();
    create?.onPress();
  };
  return (
    <OptionDialog
      title={t("projects.linkCenters")}
      options={optionsFrom(store, "centers").filter(({ id, archived }) => !archived || linked.includes(id))}
      chosenIds={centerIds}
      onChoose={(id) => setCenterIds(xor(centerIds, [id]))}
      onClose={onClose}
      finish={{ label: t("common.save"), onPress: save }}
      create={create && { ...create, onPress: closeAndCreate }}
    />
  );
}
