import { is } from "@rollbook/core/records/filter";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { disk } from "expo-file-system";
import { Linking } from "react-native";
import { openAppAs, press, type } from "../testing/open-app";

async function registerWithCamera(granted, answerCamera) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
  const { store } = await openAppAs("coordinator");
  await press("Beneficiaries");
  await press("New beneficiary");
  await type("First name", "Zubaida");
  await fireEvent.press(screen.getByRole("checkbox", { name: /agrees to/ }));
  await press("Take photo");
  await answerCamera();
  await press("Save");
  await waitFor(() => expect(screen.queryByLabelText("First name")).toBeNull());
  const [person] = store.list("beneficiaries", is("firstName", "Zubaida"));
  return { person, jpeg: await store.photo(person.id) };
}

test("with the camera denied, the field points to the settings and the form still saves", async () => {
  const { person } = await registerWithCamera(false, async () => {
    await screen.findByText("Allow camera in settings");
    await press("Open settings");
  });
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(person.photoPath).toBeNull();
});

test("a photo is shrunk by its longer side, saved with the person, and leaves no file behind", async () => {
  const { jpeg } = await registerWithCamera(true, async () => {
    await press("Capture");
    await screen.findByRole("button", { name: "Retake photo" });
  });
  expect(JSON.parse(atob(jpeg))).toEqual({ height: 480 });
  expect([...disk.keys()]).toEqual([]);
});
