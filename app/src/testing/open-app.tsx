import { allRows, inventOrganization } from "@rollbook/core/demo/generate";
import { MemoryBackend } from "@rollbook/core/store/memory-backend";
import { OnlineApi } from "@rollbook/core/sync/online-api";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { files } from "expo-sqlite";
import { Account } from "../accounts/account";
import { App } from "../app";
import { openStorage } from "../platform/device-storage";

export const TODAY = "2027-03-10";
const NOW = Date.parse(`${TODAY}T09:00:00Z`);
const SHAPE = { centers: 1, projects: 1, groupsPerCenter: 1, peoplePerGroup: 30, heldSessionsPerGroup: 2 };

export const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Starts the whole app on a new phone, and signs in to an invented organization through the form. */
export async function openAppAs(role, { now = NOW, timeZone = "Asia/Amman", answer = undefined } = {}) {
  files.clear();
  const invented = inventOrganization(SHAPE, 1, NOW);
  const backend = new MemoryBackend(() => now);
  if (answer) backend.online = ({ organization }) => new OnlineApi(answer, organization.id);
  backend.seed({ ...invented.organization, timeZone }, allRows(invented));
  const connect = jest.fn(() => backend);
  const account = new Account(connect, openStorage);
  await render(<App account={account} />);
  await type("Server address", "Rollbook.example.org/");
  await type("E-mail address or username", `${role}@demo.example`);
  await type("Password", "any password");
  await press("Sign in");
  await screen.findByRole("heading", { name: "Today" });
  return { account, connect, store: account.state.store };
}
