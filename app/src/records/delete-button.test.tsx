import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openAppAs, press } from "../testing/open-app";

test("a deleted person can be brought back from the screen that follows", async () => {
  const { store } = await openAppAs("admin");
  const deletedCount = () => store.list("beneficiaries").filter(({ deleted }) => deleted).length;
  await press("Beneficiaries");
  await fireEvent.press((await screen.findAllByRole("button", { name: /B-000/ }))[0]);
  await press("Edit");
  await press("Delete");
  await screen.findByText(/Past attendance still counts/);
  await fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
  await waitFor(() => expect(deletedCount()).toBe(1));
  await press("Undo");
  await waitFor(() => expect(deletedCount()).toBe(0));
});
