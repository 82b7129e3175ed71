import { screen } from "@testing-library/react-native";
import { openAppAs } from "../testing/open-app";

test("Home shows the organization's day, whatever the phone's zone", async () => {
  await openAppAs("teacher", { timeZone: "Pacific/Pohnpei", now: Date.parse("2027-03-01T21:00:00Z") });
  expect(screen.getByText(/Tuesday,? 2 March/)).toBeOnTheScreen();
});

test("on a free day, a Teacher's Home shows the next day with a session", async () => {
  await openAppAs("teacher", { now: Date.parse("2027-03-11T09:00:00Z") });
  expect(screen.getByText("No sessions today")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: /Wednesday,? 17 March/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /, Reading.*Scheduled/ })).toBeOnTheScreen();
});
