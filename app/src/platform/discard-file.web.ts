/** In a browser, a picture is only ever in memory. */
export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
