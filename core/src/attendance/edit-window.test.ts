import { expect, test } from "vitest";
import { dayAt } from "../calendar/days";
import rules from "../testing/cases/rules.json";
import { isEditWindowOpen } from "./edit-window";

test.each(rules.editWindow)("the window for $sessionDate in $timeZone closes at $firstRefused", (window) => {
  const openAt = (instant) => isEditWindowOpen(window.sessionDate, Date.parse(instant), window.timeZone);
  expect([openAt(window.lastAllowed), openAt(window.firstRefused)]).toEqual([true, false]);
});

test("today is the organization's day", () => {
  expect(dayAt(Date.parse("2027-03-01T21:00:00Z"), "Pacific/Pohnpei")).toBe("2027-03-02");
});
