import { MemoryBackend } from "@rollbook/core/store/memory-backend";
import { render, screen } from "@testing-library/react-native";
import { files } from "expo-sqlite";
import { Linking } from "react-native";
import { App } from "../app";
import { openStorage } from "../platform/device-storage";
import { openAppAs, press, type } from "../testing/open-app";
import { Account } from "./account";

async function restarted(connect) {
  const account = new Account(connect, openStorage);
  await account.start();
  return account.state;
}

test("a phone connects to the typed server over HTTPS, and opens the same organization after a restart", async () => {
  const { connect } = await openAppAs("teacher");
  expect(connect).toHaveBeenLastCalledWith("https://rollbook.example.org", expect.anything());
  connect.mockClear();
  expect((await restarted(connect)).store.membership.member.role).toBe("teacher");
  expect(connect).toHaveBeenLastCalledWith("https://rollbook.example.org", expect.anything());
});

test("an invitation's link fills in its server and its code", async () => {
  files.clear();
  Linking.getInitialURL.mockResolvedValueOnce(
    "rollbook://join?server=https%3A%2F%2Frollbook.example.org&code=AAAA-BBBB-CCCC",
  );
  await render(<App account={new Account(() => new MemoryBackend(), openStorage)} />);
  expect(await screen.findByLabelText("Invitation code")).toHaveDisplayValue("AAAA-BBBB-CCCC");
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue("https://rollbook.example.org");
});

test("after signing out, a restart opens nothing", async () => {
  const { connect } = await openAppAs("teacher");
  await press("Profile");
  await press("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
  const { user, store, memberships } = await restarted(connect);
  expect([user, store, memberships.length]).toEqual([undefined, undefined, 0]);
});

test("a phone hands its two-step key to an authenticator app, since it cannot scan its own screen", async () => {
  const { account } = await openAppAs("teacher", { answer: async () => ({ on: false, items: [] }) });
  const key = { secret: "ABCDEFGH", uri: "otpauth://totp/Rollbook?secret=ABCDEFGH" };
  account.backend.security.startTwoStep = async () => key;
  for (const name of ["Profile", "Sign-in and devices", "Set up two-step sign-in"]) await press(name);
  await type("Current password", "any password");
  await press("Continue");
  Linking.openURL.mockResolvedValueOnce(true);
  await press("Open in an authenticator app");
  expect(Linking.openURL).toHaveBeenCalledWith(key.uri);
});
