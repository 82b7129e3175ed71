import { is } from "@rollbook/core/records/filter";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { linesOf } from "../sessions/queries";
import { openAppAs, press, TODAY } from "../testing/open-app";

const toggles = (name) => screen.findAllByRole("radio", { name });
const todaysSession = (store) => store.list("sessions", is("date", TODAY))[0];

test("roll call for 30 people with two absent takes four taps from Home", async () => {
  const { store } = await openAppAs("teacher");

  await press(/Take attendance/);
  await fireEvent.press((await toggles("Absent"))[1]);
  await fireEvent.press((await toggles("Absent"))[4]);
  await press("Mark the rest present and save");

  await screen.findByText("Held");
  const session = todaysSession(store);
  expect(session).toMatchObject({ status: "held", present: 28, absent: 2 });
  expect(linesOf(store, session).flatMap(({ mark }, row) => (mark.status === "absent" ? [row] : []))).toEqual([1, 4]);
});

test("leaving a sheet keeps its unsaved marks", async () => {
  const { store } = await openAppAs("teacher");
  await press(/Take attendance/);
  await fireEvent.press((await toggles("Late"))[0]);
  await press("Back");
  await press(/Not saved yet/);
  expect((await toggles("Late"))[0]).toBeChecked();
  expect(todaysSession(store).status).toBe("scheduled");
});

test("marking all present leaves a saved absence alone", async () => {
  await openAppAs("teacher");
  await press(/Take attendance/);
  await fireEvent.press((await toggles("Absent"))[0]);
  await press("Save marks so far");
  await screen.findByText("Held");
  await press("Mark all present");
  for (const count of ["29 present", "1 absent"]) expect(screen.getByText(count)).toBeOnTheScreen();
});

test("a saved sheet that some people are missing from shows as incomplete", async () => {
  await openAppAs("teacher");
  await press(/Take attendance/);
  await fireEvent.press((await toggles("Present"))[0]);
  await press("Save marks so far");
  await screen.findByText("Held");
  expect(screen.getByText("29 unmarked")).toBeOnTheScreen();
  await press("Back");
  expect(await screen.findByText("Incomplete")).toBeOnTheScreen();
});

test("a session that is cancelled while it is open loses its controls", async () => {
  const { store } = await openAppAs("admin");
  await press(/, Reading.*Take attendance/);
  await toggles("Present");
  await act(() => store.run("sessions.cancel", { id: todaysSession(store).id }));
  await screen.findByText("This session is cancelled and takes no attendance");
  expect(screen.queryAllByRole("radio")).toEqual([]);
});
