import type { Mail } from "./messages";

export interface MailSettings {
  smtpUrl: string;
  from: string;
  /** Links in a mail never come from a request's Host header, which its sender chooses. */
  publicUrl: string;
}

export interface Mailer {
  /** Resolves to whether the mail service took it. A username gets no mail. */
  send(to: string, write: (publicUrl: string) => Mail): Promise<boolean>;
}

/** An Admin is waiting for the answer, and can hand the code over in another way. */
const TIMEOUT_MS = 10_000;

export async function createMailer(
  { smtpUrl, from, publicUrl }: MailSettings,
  onFault: (error: Error) => void,
): Promise<Mailer> {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(address, write) {
      if (!address.includes("@")) return false;
      try {
        // As an object, an address with a comma in it is not read as a list.
        await transport.sendMail({ from, to: { name: "", address }, ...write(publicUrl) });
        return true;
      } catch (error) {
        onFault(error as Error);
        return false;
      }
    },
  };
}
