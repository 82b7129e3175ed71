/** What the thread can do. Each job loads only the libraries that it needs. */
export const JOBS = {
  readRoster: async () => (await import("./read-roster")).readRoster,
  writeList: async () => (await import("./writers/write-list")).writeList,
  writeTemplate: async () => (await import("./writers/write-list")).writeTemplate,
  writeBadRows: async () => (await import("./writers/write-bad-rows")).writeBadRows,
};

export type JobName = keyof typeof JOBS;
