import { screen } from "@testing-library/react-native";
import { openAppAs } from "../testing/open-app";

test("Home shows the organization's day, whatever the phone's zone", async () => {
  await openAppAs("teacher", { timeZone: "Pacific/Pohnpei", now: Date.parse("2027-03-01T21:00:00Z") });
  expect(screen.getByText(/Tuesday,? 2 March/)).toBeOnTheScreen();
});
