import { MemoryBackend } from "@rollbook/core/store/memory-backend";
import { render, screen } from "@testing-library/react-native";
import { files } from "expo-sqlite";
import { Linking } from "react-native";
import { App } from "../app";
import { openStorage } from "../platform/device-storage";
import { openAppAs, press } from "../testing/open-app";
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
