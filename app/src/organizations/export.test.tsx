import { screen, waitFor } from "@testing-library/react-native";
import { disk, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Alert } from "react-native";
import { openAppAs, press } from "../testing/open-app";

const FILE = "file:///cache/exports/all.zip";

test("a phone streams the whole export to a file and shares it, and keeps no half of one", async () => {
  await openAppAs("admin", { answer: async () => ({ name: "all.zip", path: "/auth/downloads/ticket" }) });
  const alert = jest.spyOn(Alert, "alert");
  const receive = async (url, file) => {
    await file.write(url);
    return file;
  };
  File.downloadFileAsync = (...asked) => receive(...asked).then(() => Promise.reject(new Error("Unable to download")));
  await press("Profile");
  await press("Export everything");
  await press("Download");
  await waitFor(() => expect(alert.mock.lastCall[1]).toMatch(/^The download broke off/));
  expect(disk.has(FILE)).toBe(false);

  File.downloadFileAsync = receive;
  await press("Download");
  await waitFor(() => expect(screen.queryByRole("button", { name: /^Download/ })).toBeNull());
  expect(shareAsync).toHaveBeenCalledWith(FILE);
  expect(disk.get(FILE)).toBe("https://rollbook.example.org/auth/downloads/ticket");
});
