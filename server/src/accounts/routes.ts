import {
  ACCEPT_FORM,
  LOGIN_FORM,
  REGISTER_FORM,
  RESET_FORM,
  type SignInReply,
  type User,
} from "@rollbook/core/accounts/forms";
import { Problem } from "@rollbook/core/problems/problem";
import { ROLES, type Role } from "@rollbook/core/records/choices";
import { choice, type Kinds, optional, text } from "@rollbook/core/records/field";
import { parseFields } from "@rollbook/core/records/parse-fields";
import type { ServerInfo } from "@rollbook/core/store/backend";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { documented, formSchema, listOf, objectOf, TEXT } from "../http/openapi";
import { acceptInvitation } from "../members/invitations";
import type { Services } from "../services";
import { deviceNameOf } from "./device-name";
import { resetPassword } from "./passwords";
import { refreshCookieOf } from "./refresh-cookie";
import { endSignIn, type Issued, refreshSignIn, startSignIn } from "./sign-ins";
import { logIn, register } from "./users";

export interface AccountOptions {
  signUpOpen: boolean;
  /** Where users reach the server. */
  publicUrl?: string | undefined;
  /** Accounts that open without a password. Only `rollbook demo` passes any. */
  demoUsers?: Record<Role, User>;
}

type Identify = (services: Services, body: unknown, device: string) => Promise<User>;

const REFRESH_FORM = { refreshToken: optional(text(1000)) };
const SIGN_IN_REPLY = objectOf({
  accessToken: TEXT,
  refreshToken: TEXT,
  user: objectOf({ id: TEXT, email: TEXT, name: TEXT }),
});

export function accountRoutes(
  app: FastifyInstance,
  services: Services,
  { signUpOpen, publicUrl, demoUsers }: AccountOptions,
): void {
  const refreshTokenOf = (request: FastifyRequest): string | undefined => {
    const cookie = refreshCookieOf(request, publicUrl);
    return cookie ? cookie.token : (parseFields(REFRESH_FORM, request.body).refreshToken ?? undefined);
  };
  const deliver = (request: FastifyRequest, reply: FastifyReply, issued: Issued): SignInReply => {
    const cookie = refreshCookieOf(request, publicUrl);
    cookie?.set(reply, issued.refreshToken);
    return cookie ? { accessToken: issued.accessToken, user: issued.user } : issued;
  };
  const tokenRoute = (
    way: string,
    summary: string,
    form: Kinds,
    signIn: (request: FastifyRequest) => Promise<Issued>,
  ): void => {
    const documentation = documented(() => ({ summary, body: formSchema(form), reply: SIGN_IN_REPLY, public: true }));
    app.post(`/auth/${way}`, documentation, async (request, reply) => deliver(request, reply, await signIn(request)));
  };

  const signInRoute = (way: string, summary: string, form: Kinds, identify: Identify): void =>
    tokenRoute(way, summary, form, async (request) => {
      const device = await deviceNameOf(request);
      const user = await identify(services, request.body, device);
      // A browser has room for one sign-in, and the one that it gives up must not live on.
      await endSignIn(services, refreshCookieOf(request, publicUrl)?.token);
      return startSignIn(services, user, device);
    });

  signInRoute(
    "register",
    "Create an account",
    REGISTER_FORM,
    signUpOpen ? register : () => Promise.reject(new Problem("sign-up-closed")),
  );
  signInRoute("login", "Sign in", LOGIN_FORM, logIn);
  signInRoute("accept", "Accept an invitation and sign in", ACCEPT_FORM, acceptInvitation);
  signInRoute("reset", "Set a new password with a reset code, and sign in", RESET_FORM, resetPassword);
  tokenRoute("refresh", "Trade a refresh token for new tokens", REFRESH_FORM, (request) =>
    refreshSignIn(services, refreshTokenOf(request)),
  );
  if (demoUsers) {
    const form = { role: choice(ROLES) };
    signInRoute("demo", "Sign in to the demo", form, async (_, body) => demoUsers[parseFields(form, body).role]);
  }

  const logout = documented(() => ({
    summary: "End this device's sign-in",
    body: formSchema(REFRESH_FORM),
    reply: objectOf({}),
    public: true,
  }));
  app.post("/auth/logout", logout, async (request, reply) => {
    await endSignIn(services, refreshTokenOf(request));
    refreshCookieOf(request, publicUrl)?.clear(reply);
    return {};
  });

  const info = objectOf({
    signUpOpen: { type: "boolean" },
    sendsMail: { type: "boolean" },
    publicUrl: { type: ["string", "null"] },
    demoRoles: listOf(TEXT),
  });
  app.get(
    "/auth/options",
    documented(() => ({ summary: "The ways to sign in here", reply: info, public: true })),
    async (): Promise<ServerInfo> => ({
      signUpOpen,
      sendsMail: services.mailer !== undefined,
      publicUrl: publicUrl ?? null,
      demoRoles: demoUsers ? [...ROLES] : [],
    }),
  );
}
