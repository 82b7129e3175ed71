import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { disk } from "expo-file-system";
import { openAppAs, press } from "../testing/open-app";

test("a phone sends the picked file's bytes for a preview, and deletes the picker's copy", async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const counts = { added: 2, updated: 0, unchanged: 0, duplicates: 0, refused: 0, newGroups: 0 };
  const lists = { sheets: [], columns: [], questions: [], sample: [], problems: [], duplicates: [], unknownGroups: [] };
  const answer = jest.fn(async ({ upload }) => (upload ? { ...lists, counts, withoutConsent: 0 } : { items: [] }));
  disk.set("file:///cache/picked.csv", bytes);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: "file:///cache/picked.csv", name: "list.csv" }],
  });
  await openAppAs("coordinator", { answer });
  await press("Beneficiaries");
  await press("Import or export");
  await press("Choose a file");
  await screen.findByRole("button", { name: "Import 2 people" });
  expect(answer).toHaveBeenCalledWith(expect.objectContaining({ method: "POST", upload: bytes }));
  expect(disk.has("file:///cache/picked.csv")).toBe(false);
});
