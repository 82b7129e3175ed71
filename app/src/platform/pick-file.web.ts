import { Problem } from "@rollbook/core/problems/problem";
import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./pick-file";

export async function pickFile(maxBytes: number): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  if (file.size > maxBytes) throw new Problem("too-large");
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
