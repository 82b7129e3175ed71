import { invalid, isProblem } from "@rollbook/core/problems/problem";
import type { ServerInfo } from "@rollbook/core/store/backend";
import { type ReactNode, useEffect, useState } from "react";
import { type Form, useForm } from "../forms/use-form";
import { t } from "../messages/i18n";
import { type LinkParams, useParams } from "../navigation/routes";
import { SERVER } from "../platform/server-address";
import { SecondStepDialog } from "./second-step";
import { useAccount, useAccountState } from "./use-account";

export interface SignInValues {
  server: string;
  name?: string | null;
  email?: string | null;
  code?: string | null;
  password?: string | null;
}

/** People type "rollbook.example.org". Without a scheme, HTTPS is meant. */
export function toServerUrl(typed: string): string {
  const [, scheme = "https://", host] = /^(https?:\/\/)?([^\s/]+)\/?$/i.exec(typed.trim()) ?? [];
  if (!host) throw invalid("server", typed.trim() ? "not-address" : "required");
  if (SERVER.httpsOnly && scheme.toLowerCase() !== "https://") throw invalid("server", "not-https");
  return `${scheme}${host}`.toLowerCase();
}

export function useSignIn(way: "login" | "register" | "accept" | "reset"): {
  form: Form<SignInValues>;
  submit(): void;
  /** The dialog that asks for a two-step code, once the server has asked for one. */
  secondStep: ReactNode;
} {
  const account = useAccount();
  const { serverUrl, user } = useAccountState();
  const link = useParams<LinkParams>();
  const form = useForm<SignInValues>({
    defaults: () => ({ server: (SERVER.choosable && link.server) || serverUrl, email: user?.email, code: link.code }),
    describeFailure: (error) => (isProblem(error, "unreachable", "internal") ? t("accounts.unavailable") : undefined),
  });
  const { server, ...values } = form.values;
  const [asksForCode, setAsksForCode] = useState(false);
  const signIn = async (twoStepCode?: string | null): Promise<void> =>
    account.signIn({ way, values: { ...values, twoStepCode } }, toServerUrl(server));
  const askForCode = (error: unknown): void => {
    if (!isProblem(error, "two-step-code-needed")) throw error;
    setAsksForCode(true);
  };
  return {
    form,
    // A form empties itself after a success, and this one may be only half done.
    submit: async () => (await form.submit(() => signIn().catch(askForCode))) && form.set(form.edits),
    secondStep: asksForCode && <SecondStepDialog signIn={signIn} onClose={() => setAsksForCode(false)} />,
  };
}

const ORDINARY: ServerInfo = { signUpOpen: true, sendsMail: false, publicUrl: null, demoRoles: [] };
/** Long enough that a server's address is not tried letter by letter. */
const TYPING_PAUSE_MS = 800;

/** What the present server offers, or the one being typed. Until it has answered, it is taken to be an ordinary one. */
export function useServerInfo(typed?: string): ServerInfo {
  const account = useAccount();
  const { serverUrl } = useAccountState();
  const server = typed ?? serverUrl;
  const [info, setInfo] = useState(ORDINARY);
  useEffect(() => {
    const ask = async (): Promise<ServerInfo> => account.backendAt(toServerUrl(server)).describe();
    let current = true;
    const load = async (): Promise<void> => {
      const answer = await ask().catch(() => ORDINARY);
      if (current) setInfo(answer);
    };
    const timer = setTimeout(load, server === serverUrl ? 0 : TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [account, server, serverUrl]);
  return info;
}
