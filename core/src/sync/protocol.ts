import type { Day } from "../calendar/days";
import type { Membership } from "../organizations/organization";
import type { ProblemDocument } from "../problems/problem";
import { type AnyRow, ENTITY_NAMES, type EntityName } from "../records/entities";
import { daySchema, idSchema } from "../records/field";
import { type } from "../records/schema";

/** Raised when an envelope's meaning changes. The server must keep reading every released format. */
export const ENVELOPE_FORMAT = 1;
export const MAX_ENVELOPES_PER_PUSH = 50;

/** A device holds sessions from this many days back. Older ones load on demand. */
export const HISTORY_DAYS = 30;

/** Members stay on the server, and marks travel with their session. */
export const PULLED_ENTITIES = ENTITY_NAMES.filter((entity) => entity !== "members" && entity !== "attendance");

const envelope = type({
  format: "number.integer",
  id: idSchema,
  name: "string <= 80",
  input: "unknown",
  /** Earlier envelopes that created records which this one mentions. */
  dependsOn: idSchema.array().atMostLength(5000),
  /** How long ago the write was made. A difference, so the device's clock may be set wrong. */
  ageMs: "number",
  /** A time by the server's clock that the write is known to follow, such as the last sync before it. */
  notBefore: "number",
});

export const pushRequest = type({ envelopes: envelope.array().atMostLength(MAX_ENVELOPES_PER_PUSH) });
export type Envelope = typeof envelope.infer;

export type Outcome =
  | { id: string; status: "applied"; version: number; madeAt: number; notice?: ProblemDocument }
  | { id: string; status: "refused"; problem: ProblemDocument };

export interface PushReply {
  epoch: string;
  outcomes: Outcome[];
}

/** A session among `rows` comes with all of its marks, which replace those that the device has. */
export type RowsByEntity = Partial<Record<EntityName, AnyRow[]>>;

export interface PullReply {
  cursor: string;
  epoch: string;
  serverTime: number;
  /** Present on the first page of a snapshot: drop every row, and keep the queue. */
  snapshot?: true;
  /** Present whenever it may have changed. */
  membership?: Membership;
  /** Apply these before `rows`. */
  removed: Partial<Record<EntityName, string[]>>;
  rows: RowsByEntity;
  /** Present on the last page: the device now has everything up to this version. */
  completeAt?: number;
}

export const historyQuery = type({ "date?": daySchema, "sessionId?": idSchema });
export type HistoryQuery = { date: Day } | { sessionId: string };

const rowsByEntity = type({ "[string]": "Array" });

/** Checks the frame of each reply, so that a captive portal's page is never taken for data. */
export const replyFrames = {
  pull: type({ cursor: "string", epoch: "string", serverTime: "number", removed: rowsByEntity, rows: rowsByEntity }),
  push: type({ epoch: "string", outcomes: type({ id: "string", status: "'applied' | 'refused'" }).array() }),
  photo: type({ jpeg: "string" }),
  history: type({ rows: rowsByEntity }),
};
