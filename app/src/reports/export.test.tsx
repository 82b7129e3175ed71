import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { disk, File } from "expo-file-system";
import * as printing from "expo-print";
import { shareAsync } from "expo-sharing";
import { openAppAs, press } from "../testing/open-app";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const RANGE = { from: "2027-02-01", to: "2027-02-28" };
const NONE = {
  ...{ ...RANGE, rate: null, present: 0, late: 0, absent: 0, excused: 0 },
  ...{ sessionsHeld: 0, sessionsNotRecorded: 0, sessionsCancelled: 0 },
};
const REPORT = {
  ...NONE,
  previous: NONE,
  trend: { unit: "week", periods: [] },
  atRisk: [],
  staff: { present: 0, absent: 0, leave: 0 },
};
const FILE = "file:///cache/exports/rollbook-2027-02-01-to-2027-02-28";
const BYTES = new Uint8Array([0x50, 0x4b]);

async function openReports(replies) {
  const answer = jest.fn(
    async ({ path }) => ({ attendance: REPORT, export: BYTES, ...replies })[path.split("/").at(-1)],
  );
  const { account } = await openAppAs("viewer", { answer });
  await press("Reports");
  const queryOf = (name) => answer.mock.calls.findLast(([{ path }]) => path.endsWith(name))[0].query;
  return { account, queryOf };
}

test("an export opens the share sheet with the server's zip for the range on screen, which goes at sign-out", async () => {
  const { account, queryOf } = await openReports();
  await press("Export");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(`${FILE}.zip`, expect.objectContaining({ mimeType: "application/zip" })),
  );
  expect(queryOf("export")).toMatchObject(RANGE);
  expect(disk.get(`${FILE}.zip`)).toBe(BYTES);
  await act(() => account.signOut());
  expect(disk.has(`${FILE}.zip`)).toBe(false);
});

test("a workbook without names shows the server's progress, and is then shared as a spreadsheet", async () => {
  let finish;
  const download = new Promise((resolve) => {
    finish = resolve;
  });
  const { queryOf } = await openReports({ export: download, "export-progress": { share: 0.42 } });
  await press("Other formats");
  await fireEvent.press(screen.getByRole("checkbox", { name: "Without names" }));
  await press("Excel workbook");
  expect(await screen.findByRole("progressbar", { value: { now: 42 } }, { timeout: 10_000 })).toBeOnTheScreen();
  expect(queryOf("export")).toMatchObject({
    format: "xlsx",
    names: "without",
    ticket: queryOf("export-progress").ticket,
  });
  await act(() => finish(BYTES));
  const UTI = "org.openxmlformats.spreadsheetml.sheet";
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(`${FILE}.xlsx`, expect.objectContaining({ UTI })));
});

test("a PDF is made on the phone from a page in which names stay text", async () => {
  printing.printToFileAsync.mockResolvedValue({ uri: "file:///cache/printed.pdf" });
  File.prototype.move = jest.fn();
  const about = { organization: "<script>Relief", madeOn: "2027-03-10", madeAt: "12:00", timeZone: "Asia/Amman" };
  const reach = { total: 0, new: 0, left: 0 };
  const printable = {
    about,
    attendance: REPORT,
    reach,
    targets: { ...RANGE, projects: [] },
    staff: { rows: [], ...REPORT.staff, minutes: 0 },
  };
  await openReports({ printable });
  await press("Other formats");
  await press("PDF");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(`${FILE}.pdf`, expect.objectContaining({ mimeType: "application/pdf" })),
  );
  const [{ html }] = printing.printToFileAsync.mock.lastCall;
  expect(html).toContain("&lt;script&gt;Relief");
  expect(html).toContain("Made on 10 Mar 2027 at 12:00 (Asia/Amman)");
});

test("without a connection, reports say that they need one", async () => {
  await openAppAs("viewer");
  await press("Reports");
  expect(await screen.findByText("Reports need a connection")).toBeOnTheScreen();
});
