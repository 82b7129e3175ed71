/** Unsaved forms live in memory, so the browser asks before a reload or a close would lose them. */
export function guardUnload(hasUnsaved: () => boolean): () => void {
  const ask = (event: BeforeUnloadEvent): void => {
    if (hasUnsaved()) event.preventDefault();
  };
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
