import type { HistoryEntry } from "@rollbook/core/history/api";
import type { Member } from "@rollbook/core/records/entities";
import { type ReactNode, useState } from "react";
import { useStore } from "../data/use-store";
import { describeAuthorship } from "../history/describe-entry";
import { Button } from "../kit/button";
import { Dialog } from "../kit/dialog";
import { Lines } from "../kit/lines";
import { ListRow } from "../kit/list-row";
import { Text } from "../kit/text";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { SCREENED, useNavigator } from "../navigation/routes";
import { describeEvent } from "./describe-event";

export function EventRow({ entry, members }: { entry: HistoryEntry; members: Member[] }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const [open, setOpen] = useState(false);
  const { title, content } = describeEvent(store, members, entry);
  const authorship = describeAuthorship(store, entry);
  const id = entry.recordId;
  const collection = members.some((member) => member.id === id)
    ? "members"
    : SCREENED.find((name) => store.get(name, id));
  const gist = content.length === 1 ? joinParts(...content.flat()) : undefined;
  const openRecord = (): void => {
    setOpen(false);
    if (collection) navigator.push(`${collection}.show`, { id });
  };
  return (
    <>
      <ListRow
        title={title}
        subtitle={authorship}
        trailing={
          gist ? (
            <Text variant="small" numberOfLines={1}>
              {gist}
            </Text>
          ) : undefined
        }
        trailingLabel={gist}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={title}
          onClose={() => setOpen(false)}
          footer={collection && <Button label={t("audit.open")} onPress={openRecord} />}
        >
          <Text variant="small" ink="muted">
            {authorship}
          </Text>
          <Lines lines={content} />
        </Dialog>
      )}
    </>
  );
}
