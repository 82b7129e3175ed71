import type { ReactNode } from "react";
import { Badge } from "../kit/badge";
import { Row } from "../kit/stack";
import { usePending } from "./pending";

export function PendingBadge({ id }: { id: string }): ReactNode {
  const pending = usePending(id);
  return pending ? (
    <Row>
      <Badge {...pending} />
    </Row>
  ) : null;
}
