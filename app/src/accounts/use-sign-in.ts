import { invalid, isProblem } from "@rollbook/core/problems/problem";
import type { ServerInfo } from "@rollbook/core/store/backend";
import { useEffect, useState } from "react";
import { type Form, useForm } from "../forms/use-form";
import { t } from "../messages/i18n";
import { useAccount, useAccountState } from "./use-account";

export interface SignInValues {
  server: string;
  name?: string | null;
  email?: string | null;
  code?: string | null;
  password?: string | null;
}

/** People type "rollbook.example.org". Without a scheme, HTTPS is meant. */
function toServerUrl(typed: string): string {
  const [, scheme = "https://", host] = /^(https?:\/\/)?([^\s/]+)\/?$/i.exec(typed.trim()) ?? [];
  if (!host) throw invalid("server", typed.trim() ? "not-address" : "required");
  return `${scheme}${host}`.toLowerCase();
}

export function useSignIn(way: "login" | "register" | "accept"): { form: Form<SignInValues>; submit(): void } {
  const account = useAccount();
  const { serverUrl, user } = useAccountState();
  const form = useForm<SignInValues>({
    defaults: () => ({ server: serverUrl, email: user?.email }),
    describeFailure: (error) => (isProblem(error, "unreachable", "internal") ? t("accounts.unavailable") : undefined),
  });
  const { server, ...values } = form.values;
  return { form, submit: () => form.submit(async () => account.signIn({ way, values }, toServerUrl(server))) };
}

/** Until the server has answered, it is taken to be an ordinary one. */
export function useServerInfo(): ServerInfo {
  const { backend } = useAccount();
  const [info, setInfo] = useState<ServerInfo>({ signUpOpen: true, demoRoles: [] });
  useEffect(() => void backend.describe().then(setInfo, () => {}), [backend]);
  return info;
}
