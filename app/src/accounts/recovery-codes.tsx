import type { ReactNode } from "react";
import { Button } from "../kit/button";
import { Card } from "../kit/card";
import { Dialog } from "../kit/dialog";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { showDone, showFailure } from "../messages/outcomes";
import { handOverText } from "../platform/hand-over";

export function RecoveryCodesDialog({ codes, onClose }: { codes: string[]; onClose(): void }): ReactNode {
  const text = codes.join("\n");
  const keep = (): Promise<void> =>
    handOverText(text).then(
      (how) => (how === "copied" ? showDone(t("twoStep.copied")) : undefined),
      () => showFailure(t("members.handOverFailed")),
    );
  return (
    <Dialog
      title={t("twoStep.recoveryTitle")}
      onClose={onClose}
      footer={<Button kind="primary" label={t("twoStep.saved")} onPress={onClose} />}
    >
      <Text>{t("twoStep.recoveryBody")}</Text>
      <Card padded>
        <Text variant="small" selectable centered>
          {text}
        </Text>
      </Card>
      <Button icon="copy" label={t("twoStep.keepCodes")} onPress={keep} />
    </Dialog>
  );
}
