import { fireEvent, render, screen } from "@testing-library/react-native";
import { press } from "../testing/open-app";
import { SubmitContext, TextField } from "./text-field";

async function renderField(kind) {
  const submit = jest.fn();
  await render(
    <SubmitContext value={submit}>
      <TextField kind={kind} label="Field" value="typed" onChange={() => {}} />
    </SubmitContext>,
  );
  return submit;
}

test.each([
  ["name", 0],
  ["password", 1],
])("a phone's return key in a %s submits the form %i times", async (kind, times) => {
  const submit = await renderField(kind);
  await fireEvent(screen.getByLabelText("Field"), "submitEditing");
  expect(submit).toHaveBeenCalledTimes(times);
});

test("a password is hidden until its user asks to see it", async () => {
  await renderField("newPassword");
  expect(screen.getByLabelText("Field")).toHaveProp("secureTextEntry", true);
  await press("Show password");
  expect(screen.getByLabelText("Field")).toHaveProp("secureTextEntry", false);
});
