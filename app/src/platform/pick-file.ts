import { Problem } from "@rollbook/core/problems/problem";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Undefined if the user chose none. Any type is offered, because phones label CSV files in many ways. */
export async function pickFile(maxBytes: number): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!picked) return undefined;
  const copy = new File(picked.uri);
  try {
    if (copy.size > maxBytes) throw new Problem("too-large");
    return { name: picked.name, bytes: await copy.bytes() };
  } finally {
    // The picker's copy is not encrypted.
    copy.delete();
  }
}
