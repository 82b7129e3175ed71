import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "../kit/list-row";
import { usePending } from "./pending";

/** A record's row, which says so while a write to that record waits. */
export function PendingRow({ id, ...row }: { id: string } & ListRowProps): ReactNode {
  return <ListRow {...row} status={usePending(id)} />;
}
