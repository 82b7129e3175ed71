import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on this machine, which keeps what it receives and refuses "bounce@" addresses. */
export async function startMailbox() {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) => done(address.startsWith("bounce@") ? new Error("No such mailbox") : undefined),
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      received.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return { received, url: `smtp://127.0.0.1:${smtp.server.address().port}`, close: () => smtp.close() };
}
