import type { Language } from "@rollbook/core/languages/languages";
import { translator } from "../languages/translator";
import { MAIL_WORDING } from "./wording";

export interface Mail {
  subject: string;
  /** Plain text, so that an organization's name stays text. */
  text: string;
}

const inLanguage = translator(MAIL_WORDING);

/** A link or a code stands on a line of its own, where right-to-left text cannot reorder it. */
const paragraphs = (...texts: string[]): string => texts.join("\n\n");

export function invitationMail(publicUrl: string, organization: string, code: string, language: Language): Mail {
  const t = inLanguage(language);
  return {
    subject: t("invitation.subject", { organization }),
    text: paragraphs(
      t("invitation.open", { organization }),
      `${publicUrl}/join?code=${code}`,
      t("invitation.inApp"),
      `${publicUrl}\n${code}`,
      t("invitation.validity"),
    ),
  };
}

export function resetMail(publicUrl: string, code: string, language: Language): Mail {
  const t = inLanguage(language);
  const link = `${publicUrl}/reset-password?code=${code}`;
  return {
    subject: t("reset.subject"),
    text: paragraphs(t("reset.open"), link, t("reset.inApp"), code, t("reset.validity")),
  };
}
