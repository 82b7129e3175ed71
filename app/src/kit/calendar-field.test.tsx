import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { press } from "../testing/open-app";
import { CalendarField } from "./calendar-field";

test.each([
  ["date", "2017-11-01", "2017-11-01T00:00", "2017-12-31T23:59Z", "2017-12-31"],
  ["time", "09:00", "T09:00", "2027-03-10T00:30Z", "00:30"],
])("the system's %s picker is held to UTC both ways", async (mode, value, opensOn, picked, expected) => {
  const onChange = jest.fn();
  await render(<CalendarField mode={mode} label="When" value={value} onChange={onChange} />);
  await press(/^When/);
  const picker =
    Platform.OS === "android" ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByTestId("spinner").props;
  expect([picker.timeZoneName, picker.value.toISOString()]).toEqual(["UTC", expect.stringContaining(opensOn)]);
  await act(() => picker.onValueChange({}, new Date(picked)));
  if (Platform.OS === "ios") await press("Done");
  expect(onChange).toHaveBeenCalledWith(expected);
});
