import { act, screen, waitFor } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openAppAs, press } from "../testing/open-app";

const REPORT = {
  ...{ from: "2027-02-01", to: "2027-02-28", rate: null, present: 0, late: 0, absent: 0, excused: 0 },
  ...{
    sessionsHeld: 0,
    sessionsNotRecorded: 0,
    sessionsCancelled: 0,
    trend: { unit: "week", periods: [] },
    atRisk: [],
  },
  staff: { present: 0, absent: 0, leave: 0 },
};

test("an export opens the share sheet with the server's zip for the range on screen, which goes at sign-out", async () => {
  const zip = new Uint8Array([0x50, 0x4b]);
  const answer = jest.fn(async ({ binary }) => (binary ? zip : REPORT));
  const { account } = await openAppAs("viewer", { answer });
  await press("Reports");
  await press("Export");
  const uri = "file:///cache/exports/rollbook-2027-02-01-to-2027-02-28.zip";
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: "application/zip" })),
  );
  expect(answer.mock.lastCall[0].query).toMatchObject({ from: "2027-02-01", to: "2027-02-28" });
  expect(disk.get(uri)).toBe(zip);
  await act(() => account.signOut());
  expect(disk.has(uri)).toBe(false);
});

test("without a connection, reports say that they need one", async () => {
  await openAppAs("viewer");
  await press("Reports");
  expect(await screen.findByText("Reports need a connection")).toBeOnTheScreen();
});
