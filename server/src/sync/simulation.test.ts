import { Queue } from "@rollbook/core/sync/queue";
import { StoredRows } from "@rollbook/core/sync/stored-rows";
import { range } from "es-toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { simulate } from "../testing/simulation/simulate";
import { testServer } from "../testing/test-server";
import * as receipts from "./receipts";

const server = testServer();
const [FIRST, LAST] = (process.env.SIMULATION_SEEDS ?? "1-12").split("-").map(Number);
const happened = {};

beforeEach(() => vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test.each(range(FIRST, LAST + 1))(
  "through any faults, devices agree and no write is lost or doubled (seed %i)",
  (seed) =>
    simulate(server, seed, (what) => {
      happened[what] = (happened[what] ?? 0) + 1;
    }),
);

test.runIf(LAST - FIRST >= 11)("those runs met every fault and every fate of a write", () => {
  if (process.env.SIMULATION_SEEDS) console.table(happened);
  const faults = [
    "dropped",
    "replyLost",
    "repeated",
    "delayed",
    "portal",
    "overloaded",
    "killed",
    "server restarted",
    "scope changed",
    "wiped",
  ];
  expect(Object.keys(happened)).toEqual(
    expect.arrayContaining([...faults, "applied", "waiting for approval", "needs attention"]),
  );
});

const { take } = StoredRows.prototype;
const PLANTED = [
  [
    "a server that forgets its receipts",
    /accounted for once|made last/,
    () => vi.spyOn(receipts, "earlierVerdict").mockReturnValue(undefined),
  ],
  [
    "a device that drops a refused write",
    /accounted for once/,
    () =>
      vi.spyOn(Queue.prototype, "settle").mockImplementation(function ({ outcomes }) {
        return this.change(
          [],
          this.writes.filter(({ id }) => outcomes.some((outcome) => outcome.id === id)),
        );
      }),
  ],
  [
    "a device that overlooks removals",
    /equals a fresh sync/,
    () =>
      vi.spyOn(StoredRows.prototype, "take").mockImplementation(function (page) {
        take.call(this, { ...page, removed: {} });
      }),
  ],
];

test.each(PLANTED.map((planted, index) => [...planted, index]))(
  "the simulation catches %s",
  async (_, complaint, plant, index) => {
    plant();
    const tryMany = async () => {
      for (const seed of range(40)) await simulate(server, 1_000_000 + index * 100 + seed);
    };
    await expect(tryMany()).rejects.toThrow(complaint);
  },
);
