import { expect, test } from "vitest";
import { fieldCodes, newAdmin, PASSWORD } from "../testing/client";
import { testServer } from "../testing/test-server";

const server = testServer();

test("a common password is refused wherever one is chosen", async () => {
  const admin = await newAdmin(server.url);
  const email = "amal.saleh@example.org";
  for (const password of [
    "1234567890",
    "QwertyUiop",
    "Password123!",
    "aaaaaaaaaaaa",
    "monkeymonkey",
    "Rollbook2027",
    "amal.saleh1",
  ])
    expect(fieldCodes(await admin.send("POST", "/auth/register", { email, password }))).toEqual({
      password: "common-password",
    });

  const password = "basketball";
  const { member } = await admin.invite({ role: "viewer" });
  const { resetCode } = await admin.ok("POST", `members/${member.id}/reset-code`);
  const { invitationCode } = await admin.ok("POST", "members", { email, role: "viewer" });
  for (const [way, body] of Object.entries({
    accept: { email, code: invitationCode, password },
    reset: { email: member.email, code: resetCode, password },
    password: { currentPassword: PASSWORD, newPassword: password },
  }))
    expect(Object.values(fieldCodes(await admin.send("POST", `/auth/${way}`, body)))).toEqual(["common-password"]);
  await admin.ok("POST", "/auth/register", { email, password: "شجرة قمر نافذة" });
});
