import {
  BOTH_STEPS_FORM,
  CONFIRM_TWO_STEP_FORM,
  FORGOT_FORM,
  PASSWORD_FORM,
  START_TWO_STEP_FORM,
} from "@rollbook/core/accounts/forms";
import { devicesFrame, doneFrame, keyFrame, recoveryFrame, twoStepFrame } from "@rollbook/core/accounts/security-api";
import { Problem } from "@rollbook/core/problems/problem";
import type { Kinds } from "@rollbook/core/records/field";
import type { Schema } from "@rollbook/core/records/schema";
import type { FastifyInstance } from "fastify";
import { auditAccount } from "../audit/account-events";
import { documented, formSchema, jsonSchema } from "../http/openapi";
import { recordId, signedInUser } from "../http/route";
import { languageOf } from "../languages/language-of";
import type { Services } from "../services";
import { endDevices, listDevices } from "./devices";
import { changePassword, mailResetCode } from "./passwords";
import type { AccessClaims } from "./tokens";
import { confirmTwoStep, describeTwoStep, renewRecoveryCodes, startTwoStep, stopTwoStep } from "./two-step";

const DONE = { done: true };

interface OwnAccountRoute {
  method?: "GET";
  summary: string;
  form?: Kinds;
  reply?: Schema<unknown>;
  answer(services: Services, claims: AccessClaims, body: unknown): Promise<unknown>;
}

const ROUTES: Record<string, OwnAccountRoute> = {
  password: { summary: "Change the password, and end other sign-ins", form: PASSWORD_FORM, answer: changePassword },
  devices: {
    method: "GET",
    summary: "The devices on which this account is signed in",
    reply: devicesFrame,
    answer: listDevices,
  },
  "logout-all": {
    summary: "End every sign-in of this account",
    async answer(services, { sub }) {
      await endDevices(services, sub);
      await auditAccount(services, sub, { event: "all-devices-ended" });
    },
  },
  "two-step": {
    method: "GET",
    summary: "Whether two-step sign-in is on",
    reply: twoStepFrame,
    answer: describeTwoStep,
  },
  "two-step/start": {
    summary: "Get a key for an authenticator app",
    form: START_TWO_STEP_FORM,
    reply: keyFrame,
    answer: startTwoStep,
  },
  "two-step/confirm": {
    summary: "Turn two-step sign-in on with a first code, and end other sign-ins",
    form: CONFIRM_TWO_STEP_FORM,
    reply: recoveryFrame,
    answer: confirmTwoStep,
  },
  "two-step/recovery-codes": {
    summary: "Replace the recovery codes",
    form: BOTH_STEPS_FORM,
    reply: recoveryFrame,
    answer: renewRecoveryCodes,
  },
  "two-step/stop": { summary: "Turn two-step sign-in off", form: BOTH_STEPS_FORM, answer: stopTwoStep },
};

export function securityRoutes(app: FastifyInstance, services: Services): void {
  for (const [path, { method = "POST", summary, form, reply = doneFrame, answer }] of Object.entries(ROUTES)) {
    app.route({
      method,
      url: `/auth/${path}`,
      ...documented(() => ({ summary, ...(form && { body: formSchema(form) }), reply: jsonSchema(reply) })),
      handler: async (request) => (await answer(services, await signedInUser(services, request), request.body)) ?? DONE,
    });
  }

  const ending = documented(() => ({ summary: "End one device's sign-in", reply: jsonSchema(doneFrame) }));
  app.post("/auth/devices/:id/end", ending, async (request) => {
    const { sub } = await signedInUser(services, request);
    const [device] = await endDevices(services, sub, { only: recordId(request) });
    if (device === undefined) throw new Problem("not-found");
    await auditAccount(services, sub, { event: "device-ended", device });
    return DONE;
  });

  const forgot = documented(() => ({
    summary: "Mail a reset code, if the account exists",
    body: formSchema(FORGOT_FORM),
    reply: jsonSchema(doneFrame),
    public: true,
  }));
  app.post("/auth/forgot", forgot, async (request) => {
    await mailResetCode(services, request.body, languageOf(request));
    return DONE;
  });
}
