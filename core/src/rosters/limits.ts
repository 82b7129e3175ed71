export const MEGABYTE = 1024 * 1024;

export const ROSTER_LIMITS = {
  bytes: 20 * MEGABYTE,
  unpackedBytes: 200 * MEGABYTE,
  /** Filled rows below the column titles. */
  rows: 100_000,
  columns: 500,
  mergedCells: 20_000_000,
} as const;
