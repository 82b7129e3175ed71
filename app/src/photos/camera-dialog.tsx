import { PHOTO_SIZE } from "@rollbook/core/photos/commands";
import { CameraView } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Dialog } from "../kit/dialog";
import { RADIUS } from "../kit/tokens";
import { t } from "../messages/i18n";
import { discardFile } from "../platform/discard-file";

/** A small base64 JPEG without metadata. The camera's own files are not encrypted, so they go at once. */
async function capture(camera: CameraView): Promise<string | undefined> {
  const { uri, width, height } = await camera.takePictureAsync({ exif: false });
  try {
    const longerSide = width >= height ? { width: PHOTO_SIZE } : { height: PHOTO_SIZE };
    const image = await ImageManipulator.manipulate(uri).resize(longerSide).renderAsync();
    const small = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    discardFile(small.uri);
    return small.base64;
  } finally {
    discardFile(uri);
  }
}

export function CameraDialog({ onPhoto, onClose }: { onPhoto(jpeg: string): void; onClose(): void }): ReactNode {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<"starting" | "ready" | "taking" | "failed">("starting");
  const take = async (): Promise<void> => {
    setState("taking");
    const jpeg = camera.current && (await capture(camera.current).catch(() => undefined));
    if (!jpeg) return setState("failed");
    onPhoto(jpeg);
    onClose();
  };
  return (
    <Dialog title={t("photos.title")} onClose={onClose}>
      <View style={{ height: 320, flexShrink: 1, borderRadius: RADIUS.control, overflow: "hidden" }}>
        <CameraView
          ref={camera}
          facing="back"
          style={{ flex: 1 }}
          onCameraReady={() => setState("ready")}
          onMountError={() => setState("failed")}
        />
      </View>
      {state === "failed" && <Banner tone="danger" icon="alert" label={t("photos.failed")} />}
      <Button
        kind="primary"
        icon="camera"
        label={t("photos.capture")}
        disabled={state === "starting" || state === "taking"}
        onPress={take}
      />
    </Dialog>
  );
}
