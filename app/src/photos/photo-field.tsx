import { Camera } from "expo-camera";
import { type ReactNode, useState } from "react";
import { Linking, Platform } from "react-native";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { FieldFrame, type FieldProps, useField } from "../kit/field-frame";
import { Row } from "../kit/stack";
import { t } from "../messages/i18n";
import { CameraDialog } from "./camera-dialog";
import { Portrait } from "./portrait";

/** The value is a base64 JPEG. `present` is true also for a stored photo that has not loaded. */
export function PhotoField({
  present,
  ...field
}: FieldProps<string | null | undefined> & { present: boolean }): ReactNode {
  const { frame } = useField(field);
  const [camera, setCamera] = useState<"closed" | "open" | "denied">("closed");
  // A browser reports `canAskAgain` even after a refusal, so only `granted` can be trusted.
  const open = (): Promise<void> =>
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setCamera(granted ? "open" : "denied"),
      () => setCamera("denied"),
    );
  const settings =
    Platform.OS === "web" ? undefined : { label: t("photos.openSettings"), onPress: () => Linking.openSettings() };
  return (
    <FieldFrame {...field} {...frame}>
      <Row wrap gap={3}>
        <Portrait jpeg={field.value} />
        <Button icon="camera" label={t(present ? "photos.retake" : "photos.take")} onPress={open} />
        {present && <Button kind="quiet" destructive label={t("photos.remove")} onPress={() => field.onChange(null)} />}
      </Row>
      {camera === "denied" && <Banner tone="warning" icon="camera" label={t("photos.denied")} action={settings} />}
      {camera === "open" && <CameraDialog onPhoto={field.onChange} onClose={() => setCamera("closed")} />}
    </FieldFrame>
  );
}
