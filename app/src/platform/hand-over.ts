import { Directory, File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Opens the share sheet. The other app may read the file later, so it stays until the next export or sign-out. */
export async function handOverZip(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  discardExports();
  const folder = new Directory(Paths.cache, "exports");
  folder.create();
  const file = new File(folder, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
}

export function discardExports(): void {
  const folder = new Directory(Paths.cache, "exports");
  if (folder.exists) folder.delete();
}

export async function handOverText(message: string): Promise<"shared" | "copied"> {
  await Share.share({ message });
  return "shared";
}

/** Closing the dialog without printing rejects on iOS, and is no failure. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
