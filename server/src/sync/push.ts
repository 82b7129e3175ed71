import type { CommandInput, CommandName } from "@rollbook/core/commands/registry";
import { isQueueable } from "@rollbook/core/commands/registry";
import { photoInput } from "@rollbook/core/photos/commands";
import { isProblem, Problem } from "@rollbook/core/problems/problem";
import { idSchema } from "@rollbook/core/records/field";
import { parse, type } from "@rollbook/core/records/schema";
import type { Envelope, Outcome, PushReply, PushRequest, Verdict } from "@rollbook/core/sync/protocol";
import { ENVELOPE_FORMAT, pushRequest } from "@rollbook/core/sync/protocol";
import { clamp } from "es-toolkit";
import type { Caller } from "../access/caller";
import { readAs } from "../access/caller";
import type { Dated } from "../approvals/hold";
import { holdIfDue } from "../approvals/hold";
import { type Writer, withOrganizationLocked, writeAs } from "../commands/write";
import { outageOf } from "../http/outage";
import { cleanPhoto } from "../photos/clean-photo";
import type { Services } from "../services";
import { appliedVerdict, earlierVerdict, findReceipts, storeReceipt } from "./receipts";
import { readStamp } from "./stamp";

const sheetEnvelope = type({ name: "'attendance.save'", input: { sessionId: idSchema } });

/** A queued photo is no more to be trusted than an upload. */
async function withCleanPhoto(envelope: Envelope): Promise<Envelope> {
  if (envelope.name !== "beneficiaries.setPhoto") return envelope;
  const { id, jpeg } = parse(photoInput, envelope.input);
  return { ...envelope, input: { id, jpeg: jpeg === null ? null : await cleanPhoto(Buffer.from(jpeg, "base64")) } };
}

/** Runs an envelope at most once: its receipt is written in the same transaction as its effect. */
function applyOnce(services: Services, caller: Caller, envelope: Envelope, madeAt: number): Promise<Verdict> {
  const { id, name, input, dependsOn } = envelope;
  const apply = async ({ sql, organization, run }: Writer): Promise<Verdict> => {
    const receipts = await findReceipts(sql, caller, [id, ...dependsOn]);
    const earlier = earlierVerdict(receipts, envelope);
    if (earlier) return earlier;
    const applied = new Set(receipts.filter(({ status }) => status === "applied").map((receipt) => receipt.id));
    if (!dependsOn.every((dependency) => applied.has(dependency))) throw new Problem("dependency-refused");
    if (!isQueueable(name)) throw new Problem("not-queueable");
    const notice = await run(name, input as CommandInput<CommandName>, { commandId: id, madeAt, origin: "queue" });
    return storeReceipt(sql, caller, appliedVerdict(id, organization.version, madeAt, notice));
  };
  const sheetId = sheetEnvelope.allows(envelope) ? envelope.input.sessionId.toLowerCase() : undefined;
  return writeAs(services, caller, apply, sheetId);
}

async function judge(services: Services, caller: Caller, sent: Envelope, dated: Dated): Promise<Verdict> {
  let envelope = sent;
  try {
    envelope = await withCleanPhoto(sent);
    return await applyOnce(services, caller, envelope, dated.madeAt);
  } catch (problem) {
    if (!isProblem(problem) || problem.code === "two-step-required") throw problem;
    return withOrganizationLocked(services, caller, async (locked) => {
      const { id, attempt = 0 } = envelope;
      const earlier = earlierVerdict(await findReceipts(locked.sql, caller, [id]), envelope);
      if (earlier) return earlier;
      const verdict: Verdict = (await holdIfDue(locked, caller, envelope, dated, problem))
        ? { id, status: "held", madeAt: dated.madeAt }
        : { id, status: "refused", attempt, problem: problem.toJSON() };
      return storeReceipt(locked.sql, caller, verdict);
    });
  }
}

/** A clock that was set before the write spoils the device's estimate, and one that was set after it spoils the age. */
function dateOf(
  { ageMs, madeAt: estimate, notBefore }: Envelope,
  syncedAt: number,
  previous: number,
  arrival: number,
): number {
  const plausible = [arrival - ageMs, estimate].find(
    (time) => time !== undefined && syncedAt <= time && time <= arrival,
  );
  const earliest = Math.min(arrival, Math.max(syncedAt, notBefore, previous));
  return Math.round(clamp(plausible ?? arrival - ageMs, earliest, arrival));
}

/** Judges a device's writes in order, each on its own, so a refusal holds up only what depends on it. */
async function judgeAll(services: Services, caller: Caller, envelopes: Envelope[]): Promise<Outcome[]> {
  const arrival = services.now();
  const outcomes: Outcome[] = [];
  let previousMadeAt = 0;
  for (const envelope of envelopes) {
    const stamp = readStamp(services.tokens, caller, envelope.stamp);
    const madeAt = dateOf(envelope, stamp?.at ?? arrival, previousMadeAt, arrival);
    try {
      const verdict = await judge(services, caller, envelope, { madeAt, role: stamp?.role });
      if (verdict.status !== "refused") previousMadeAt = verdict.madeAt;
      outcomes.push(verdict);
    } catch (fault) {
      // It is the account that is shut out for now, so its writes go on waiting.
      if (isProblem(fault, "two-step-required")) throw fault;
      // Every write would meet the same outage, and the device can tell its user why they wait.
      if (outageOf(fault) && outcomes.length === 0) throw fault;
      services.logFault("queued write failed", fault as Error);
      return [...outcomes, { id: envelope.id, status: "deferred" }];
    }
  }
  return outcomes;
}

/** Someone who is no longer a member may still hand in what a stamp shows to be from their time as one. */
async function epochFor(services: Services, caller: Caller, { envelopes }: PushRequest): Promise<string> {
  const wasMember = envelopes.some(({ stamp }) => readStamp(services.tokens, caller, stamp));
  if (!wasMember) return (await readAs(services, caller)).organization.epoch;
  const organization = await services.database.sql
    .selectFrom("organizations")
    .select("epoch")
    .where("id", "=", caller.orgId)
    .executeTakeFirst();
  if (!organization) throw new Problem("not-a-member");
  return organization.epoch;
}

export async function push(services: Services, caller: Caller, body: unknown): Promise<PushReply> {
  const request = parse(pushRequest, body);
  const epoch = await epochFor(services, caller, request);
  if (request.envelopes.some(({ format }) => format > ENVELOPE_FORMAT)) throw new Problem("server-too-old");
  const reply = { epoch, serverTime: services.now() };
  if (request.epoch && request.epoch !== epoch) return { ...reply, outcomes: [] };
  const decided = (await findReceipts(services.database.sql, caller, request.held ?? [])).filter(
    ({ status }) => status !== "held",
  );
  return { ...reply, outcomes: [...decided, ...(await judgeAll(services, caller, request.envelopes))] };
}
