import type { ReactNode } from "react";
import { Linking } from "react-native";
import type { Form } from "../forms/use-form";
import { Button } from "../kit/button";
import { TextField } from "../kit/text-field";
import { useIsWide } from "../kit/theme";
import { t } from "../messages/i18n";
import { type LinkParams, useParams } from "../navigation/routes";
import { SERVER } from "../platform/server-address";
import type { SignInValues } from "./use-sign-in";

/** Always in view on a phone, so that a link cannot send a password to a server unseen. */
export function serverField(form: Form<SignInValues>): ReactNode {
  if (!SERVER.choosable) return null;
  return (
    <TextField
      {...form.field("server", t("accounts.server"))}
      onChange={(server) => form.set({ server: server ?? "" })}
      kind="url"
      hint={t("accounts.serverHint")}
    />
  );
}

/** In a phone's browser, passes a link's code on to the installed app, with this server's address. */
export function OpenInApp({ path }: { path: string }): ReactNode {
  const { code } = useParams<LinkParams>();
  if (useIsWide() || SERVER.choosable || !code) return null;
  const link = `rollbook://${path}?${new URLSearchParams({ server: SERVER.suggested, code })}`;
  return <Button kind="quiet" label={t("accounts.openInApp")} onPress={() => Linking.openURL(link)} />;
}
