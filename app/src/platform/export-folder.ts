import { Directory, File, Paths } from "expo-file-system";

/** The other app may read the file later, so it stays until the next export or sign-out. */
export function freshExport(name: string): File {
  discardExports();
  const folder = new Directory(Paths.cache, "exports");
  folder.create();
  return new File(folder, name);
}

export function discardExports(): void {
  const folder = new Directory(Paths.cache, "exports");
  if (folder.exists) folder.delete();
}
