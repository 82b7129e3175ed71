import { screen } from "@testing-library/react-native";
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
  expect(connect).toHaveBeenLastCalledWith("https://rollbook.example.org");
  connect.mockClear();
  expect((await restarted(connect)).store.membership.member.role).toBe("teacher");
  expect(connect).toHaveBeenLastCalledWith("https://rollbook.example.org");
});

test("after signing out, a restart opens nothing", async () => {
  const { connect } = await openAppAs("teacher");
  await press("Profile");
  await press("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
  const { user, store, memberships } = await restarted(connect);
  expect([user, store, memberships.length]).toEqual([undefined, undefined, 0]);
});
