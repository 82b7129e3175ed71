import type { Visible } from "@rollbook/core/records/entities";
import { type ReactNode, useEffect, useState } from "react";
import { Image } from "react-native";
import { useStore, useStoreValue } from "../data/use-store";
import { RADIUS, space } from "../kit/tokens";
import { t } from "../messages/i18n";

/** Undefined while it loads, and if there is none or it cannot be fetched. */
export function usePhoto(person: Visible<"beneficiaries"> | undefined): string | undefined {
  const store = useStore();
  const [loaded, setLoaded] = useState<{ path: string; jpeg: string | undefined }>();
  const { id, photoPath: path } = person ?? {};
  const connected = useStoreValue(store, () => store.status.connection === "online");
  // biome-ignore lint/correctness/useExhaustiveDependencies: a connection that comes back is a reason to try again
  useEffect(() => {
    if (id && path) void store.photo(id).then((jpeg) => setLoaded({ path, jpeg }));
  }, [store, id, path, connected]);
  return loaded?.path === path ? loaded?.jpeg : undefined;
}

export function Portrait({ jpeg }: { jpeg: string | null | undefined }): ReactNode {
  if (!jpeg) return null;
  return (
    <Image
      accessible
      role="img"
      aria-label={t("photos.title")}
      source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
      style={{ width: space(28), height: space(28), borderRadius: RADIUS.card }}
    />
  );
}
