import { exportEverything } from "@rollbook/core/exports/api";
import type { ReactNode } from "react";
import { useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Dialog } from "../kit/dialog";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { useDownload } from "./use-download";

export function ExportDialog({ onClose }: { onClose(): void }): ReactNode {
  const online = useOnline();
  const store = useStore();
  const { busy, start } = useDownload();
  const download = async (): Promise<void> => {
    if (await start(store.sync().then(() => exportEverything(online)))) onClose();
  };
  const label = t(busy ? "exportAll.busy" : "exportAll.download");
  return (
    <Dialog
      title={t("exportAll.title")}
      onClose={onClose}
      footer={<Button kind="primary" icon="export" label={label} disabled={busy} onPress={download} />}
    >
      <Text>{t("exportAll.body")}</Text>
      <Banner tone="warning" icon="alert" label={t("exportAll.warning")} />
    </Dialog>
  );
}
