/** What the thread can do. Each job loads only the libraries that it needs. */
export const JOBS = {
  readRoster: async () => (await import("./read-roster")).readRoster,
  readPackedRoster: async () => (await import("./packed-roster")).readPackedRoster,
  writeBadRows: async () => (await import("./writers/write-bad-rows")).writeBadRows,
};

export type JobName = keyof typeof JOBS;
