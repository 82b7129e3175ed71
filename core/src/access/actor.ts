import { type Day, dayAt } from "../calendar/days";
import type { RowSource } from "../commands/tables";
import type { Membership } from "../organizations/organization";
import { type Reach, resolveReach } from "./reach";
import { type Scope, scopeOf } from "./scope";

/** A member at one moment, with all that is needed to decide what they may see and do. */
export interface Actor extends Membership {
  /** Epoch milliseconds. */
  now: number;
  /** The organization's day at `now`. */
  today: Day;
  reach: Reach;
  scope: Scope;
}

export async function resolveActor(
  { organization, member }: Membership,
  source: RowSource,
  now: number,
): Promise<Actor> {
  const today = dayAt(now, organization.timeZone);
  const reach = await resolveReach(member, source, today);
  return { organization, member, now, today, reach, scope: scopeOf(member, reach, today) };
}
