import type { CommandName } from "../commands/registry";
import type { ProblemDocument } from "../problems/problem";
import { idSchema } from "../records/field";
import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";
import type { RowsByEntity } from "../sync/protocol";

export const HOLD_REASONS = ["late", "lost-access", "revoked"] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

/** A queued write that waits for an Admin. */
export interface HeldWrite {
  id: string;
  author: string;
  name: CommandName;
  input: unknown;
  reason: HoldReason;
  madeAt: string;
  arrivedAt: string;
}

export interface Approvals {
  items: HeldWrite[];
  /** The sessions that the items are about, with their present marks. They may be older than what a device holds. */
  rows: RowsByEntity;
  total: number;
}

export const decisionRequest = type({ ids: idSchema.array().atMostLength(500) });

export interface Decisions {
  /** `problem` says why a write could not be applied, and stays waiting. `notice` says what was left out of it. */
  items: { id: string; problem?: ProblemDocument; notice?: ProblemDocument }[];
}

export const approvalsFrame = type({ items: type({ id: "string" }).array() });

export function fetchApprovals(online: OnlineApi): Promise<Approvals> {
  return online.call({ path: "/approvals", frame: approvalsFrame });
}

export function decide(online: OnlineApi, decision: "approve" | "decline", ids: string[]): Promise<Decisions> {
  return online.call({ method: "POST", path: `/approvals/${decision}`, body: { ids }, frame: approvalsFrame });
}
