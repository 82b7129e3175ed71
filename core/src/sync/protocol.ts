import type { Day } from "../calendar/days";
import type { Membership } from "../organizations/organization";
import type { ProblemDocument } from "../problems/problem";
import { type AnyRow, ENTITY_NAMES, type EntityName } from "../records/entities";
import { daySchema, idSchema } from "../records/field";
import { type } from "../records/schema";
import type { PackedByEntity } from "./packed-rows";

/** Raised when an envelope's meaning changes. The server must keep reading every released format. */
export const ENVELOPE_FORMAT = 1;
/** Raised when the sync routes change in a way that an older app cannot follow. */
export const PROTOCOL = 1;
export const PROTOCOL_HEADER = "x-rollbook-protocol";
export const MAX_ENVELOPES_PER_PUSH = 50;

/** A device holds sessions from this many days back. Older ones load on demand. */
export const HISTORY_DAYS = 30;

/** Rows that travel with another: whenever that one is sent they all come along, and replace those on the device. */
export const CARRIED: { entity: EntityName; by: EntityName; field: string }[] = [
  { entity: "attendance", by: "sessions", field: "sessionId" },
  { entity: "followUps", by: "beneficiaries", field: "beneficiaryId" },
];

/** Members stay on the server. */
export const PULLED_ENTITIES = ENTITY_NAMES.filter(
  (name) => name !== "members" && !CARRIED.some(({ entity }) => entity === name),
);

const envelope = type({
  format: "number.integer",
  id: idSchema,
  name: "string <= 80",
  input: "unknown",
  /** Earlier envelopes that created records which this one mentions. */
  dependsOn: idSchema.array().atMostLength(5000),
  /** How long ago the write was made. A difference, so the device's clock may be set wrong. */
  ageMs: "number",
  /** The device's estimate at the time, by the server's clock. It serves if the device's own was set since. */
  "madeAt?": "number",
  /** When the device's previous write was made, by the server's ruling. */
  notBefore: "number",
  /** From the last pull before the write. Without it, the write counts as made on arrival. */
  "stamp?": "string <= 200",
  /** A refusal is the answer to one attempt; a higher one is judged afresh. */
  "attempt?": "0 <= number.integer <= 100000",
});

export const pushRequest = type({
  envelopes: envelope.array().atMostLength(MAX_ENVELOPES_PER_PUSH),
  /** Under which the device's earlier writes were received. If it has passed, those must be sent first. */
  "epoch?": "string",
  /** Envelopes that were held for approval, whose present outcome is wanted. */
  "held?": idSchema.array().atMostLength(5000),
});
export type PushRequest = typeof pushRequest.infer;
export type Envelope = typeof envelope.infer;

export type Verdict =
  | { id: string; status: "applied"; version: number; madeAt: number; notice?: ProblemDocument }
  | { id: string; status: "held"; madeAt: number }
  | { id: string; status: "refused"; attempt: number; problem: ProblemDocument };

/** `deferred`: the server failed on this envelope, and did not try those after it. */
export type Outcome = Verdict | { id: string; status: "deferred" };

export interface PushReply {
  epoch: string;
  serverTime: number;
  outcomes: Outcome[];
}

export type RowsByEntity = Partial<Record<EntityName, AnyRow[]>>;

export interface PullReply {
  cursor: string;
  epoch: string;
  serverTime: number;
  /** Present on the first page of a snapshot: its rows replace all others, and the queue stays. */
  snapshot?: true;
  /** Present whenever it may have changed. */
  membership?: Membership;
  /** For an Admin, along with `membership`: how many writes wait for approval. */
  approvals?: number | undefined;
  /** Proves that the member had synced at `serverTime`. */
  stamp: string;
  /** Apply these before `rows`. */
  removed: Partial<Record<EntityName, string[]>>;
  rows: RowsByEntity;
  /** Present on the last page: the device now has everything up to this version. */
  completeAt?: number;
}

/** A `PullReply` as it travels. */
export interface PackedPull extends Omit<PullReply, "rows"> {
  rows: PackedByEntity;
}

export const olderQuery = type({
  "from?": daySchema,
  "to?": daySchema,
  "centerId?": idSchema,
  "groupId?": idSchema,
  "sessionId?": idSchema,
});
/** One session, or the sessions and staff attendance of up to a month. */
export type OlderQuery =
  { sessionId: string } | { from: Day; to: Day; centerId?: string | undefined; groupId?: string | undefined };

const rowsByEntity = type({ "[string]": "Array" });
const packedByEntity = type({ "[string]": { count: "number", base: "object", columns: "object" } });

/** Checks the frame of each reply, so that a captive portal's page is never taken for data. */
export const replyFrames = {
  pull: type({ cursor: "string", epoch: "string", serverTime: "number", removed: rowsByEntity, rows: packedByEntity }),
  push: type({
    epoch: "string",
    outcomes: type({ id: "string", status: "'applied' | 'held' | 'refused' | 'deferred'" }).array(),
  }),
  photo: type({ jpeg: "string" }),
  older: type({ rows: rowsByEntity }),
};
