import type { Day } from "../calendar/days";
import { spans } from "../calendar/days";
import type { Row, Visible } from "../records/entities";
import type { Where } from "../records/filter";
import { all, any, atLeast, atMost, EVERYTHING, is } from "../records/filter";

/** A closure without a center is of all centers. */
export function closuresAt(centerId: string): Where<"closures"> {
  return any(is("centerId", null), is("centerId", centerId));
}

export function closureOn<Closure extends Visible<"closures">>(
  closures: Closure[],
  { centerId, date }: { centerId: string; date: Day },
): Closure | undefined {
  return closures.find((closure) => (closure.centerId ?? centerId) === centerId && spans(closure, date));
}

/** The sessions on a closure's days and at its center. */
export function sessionsDuring({
  centerId,
  startDate,
  endDate,
}: Pick<Row<"closures">, "centerId" | "startDate" | "endDate">): Where<"sessions"> {
  return all(centerId ? is("centerId", centerId) : EVERYTHING, atLeast("date", startDate), atMost("date", endDate));
}

/** A session as the closures leave it. One that was held, or cancelled by itself, is none of their business. */
export function underClosures(session: Row<"sessions">, closures: Row<"closures">[]): Row<"sessions"> {
  if (session.status !== "scheduled" && !session.closureId) return session;
  const closure = closureOn(closures, session);
  return { ...session, status: closure ? "cancelled" : "scheduled", closureId: closure?.id ?? null };
}
