import { FORGOT_FORM, PASSWORD_FORM } from "@rollbook/core/accounts/forms";
import type { FastifyInstance } from "fastify";
import { documented, formSchema, objectOf } from "../http/openapi";
import { signedInUser } from "../http/route";
import type { Services } from "../services";
import { changePassword, mailResetCode } from "./passwords";

const DONE = { done: true };
const reply = objectOf({ done: { type: "boolean" } });

export function passwordRoutes(app: FastifyInstance, services: Services): void {
  const change = documented(() => ({
    summary: "Change the password, and end other sign-ins",
    body: formSchema(PASSWORD_FORM),
    reply,
  }));
  app.post("/auth/password", change, async (request) => {
    await changePassword(services, await signedInUser(services, request), request.body);
    return DONE;
  });

  const forgot = documented(() => ({
    summary: "Mail a reset code, if the account exists",
    body: formSchema(FORGOT_FORM),
    reply,
    public: true,
  }));
  app.post("/auth/forgot", forgot, async ({ body }) => {
    await mailResetCode(services, body);
    return DONE;
  });

  app.post(
    "/auth/logout-all",
    documented(() => ({ summary: "End every sign-in of this account", reply })),
    async (request) => {
      const { sub } = await signedInUser(services, request);
      await services.database.sql.deleteFrom("signIns").where("userId", "=", sub).execute();
      return DONE;
    },
  );
}
