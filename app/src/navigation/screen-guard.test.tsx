import { screen } from "@testing-library/react-native";
import { openAppAs, press } from "../testing/open-app";

test("a screen that fails says so, and can be tried again", async () => {
  const { store } = await openAppAs("teacher");
  const report = jest.spyOn(console, "error").mockImplementation(() => {});
  await press("Groups");
  const fault = jest.spyOn(store, "linkedIds").mockImplementation(() => {
    throw new Error("A planted fault");
  });
  await press(/^Falcons/);
  await screen.findByText(/This screen could not be shown/);
  fault.mockRestore();
  await press("Retry");
  expect(await screen.findByRole("heading", { name: "Enrolled (30)" })).toBeOnTheScreen();
  report.mockRestore();
});
