/** A phone gives no chance to ask before it ends an app. */
export function guardUnload(_hasUnsaved: () => boolean): () => void {
  return () => {};
}
