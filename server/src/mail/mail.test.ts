import { LANGUAGES } from "@rollbook/core/languages/languages";
import { catalogueFaults } from "@rollbook/core/testing/catalogue-faults";
import { afterAll, expect, test, vi } from "vitest";
import { newAdmin } from "../testing/client";
import { startMailbox } from "../testing/mailbox";
import { testServer } from "../testing/test-server";
import { MAIL_WORDING } from "./wording";

const mailbox = await startMailbox();
afterAll(mailbox.close);
const server = testServer(() => ({
  mail: { smtpUrl: mailbox.url, from: "rollbook@example.org", publicUrl: "https://rollbook.example.org" },
}));
const mailTo = (address) =>
  vi.waitUntil(() => mailbox.received.find(({ to }) => to.includes(address)), { timeout: 20_000 });

test.each(LANGUAGES)("mails are whole in %s", (language) => {
  expect(catalogueFaults(MAIL_WORDING.en, MAIL_WORDING[language], language)).toEqual([]);
});

test("an invitation is in the language that the request names or prefers, and otherwise in English", async () => {
  const admin = await newAdmin(server.url);
  const cases = [
    ["", "ar-JO", "دعوة للانضمام إلى Example Relief على Rollbook"],
    ["", "de, es;q=0.5, fr-CA;q=0.8", "Rejoignez Example Relief sur Rollbook"],
    ["?language=es", "fr", "Únete a Example Relief en Rollbook"],
    ["?language=sw", "sw", "Join Example Relief on Rollbook"],
  ];
  for (const [index, [query, accepted, subject]] of cases.entries()) {
    const invited = { email: `invited${index}@example.org`, role: "viewer" };
    const { body } = await admin.send("POST", `members${query}`, invited, { "accept-language": accepted });
    const mail = await mailTo(invited.email);
    expect(mail.subject).toBe(subject);
    expect(mail.text.split("\n")).toContain(body.invitationCode);
  }
});

test("a reset mail is in the language of whoever asks for it", async () => {
  const admin = await newAdmin(server.url);
  const { email } = admin.session.user;
  await admin.send("POST", "/auth/forgot", { email }, { "accept-language": "es-MX" });
  expect((await mailTo(email)).subject).toBe("Restablece tu contraseña de Rollbook");
});
