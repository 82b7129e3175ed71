import { waitFor } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openAppAs, press } from "../testing/open-app";

test("a phone makes the register an A4 PDF, shares it, and keeps no second copy", async () => {
  const { store } = await openAppAs("teacher");
  await press("Groups");
  await press(new RegExp(`^${store.list("groups")[0].name}`));
  await press("Paper register");
  await press("Print or save as PDF");
  const uri = "file:///cache/exports/register-2027-03.pdf";
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: "application/pdf" })),
  );
  expect(disk.get(uri)).toMatchObject({ width: 595, height: 842 });
  for (const { code } of store.list("beneficiaries")) expect(disk.get(uri).html).toContain(code);
  expect([...disk.keys()].filter((name) => name.endsWith(".pdf"))).toEqual([uri]);
});
