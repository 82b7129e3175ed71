import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { newAdmin } from "../testing/client";
import { newFolder, printed, started } from "../testing/command";
import { DAY, START, testServer } from "../testing/test-server";
import { backUp } from "./back-up";
import { tendBackups } from "./daily";
import { keptFiles } from "./folder";

describe.runIf(process.env.TEST_ENGINE === "sqlite")("daily backups", () => {
  const server = testServer();

  test("are made by a server that was given no option", async () => {
    const data = newFolder();
    const first = await started(["serve", "--data", data]);
    await newAdmin(first.url);
    await first.stop();
    await started(["serve", "--data", data]);
    await expect.poll(() => keptFiles(data), { timeout: 60_000 }).toMatchObject([{ kind: "daily.backup" }]);
    expect(await printed(["restore", "--check", keptFiles(data)[0].path])).toContain("organizations: 1");
  });

  test("rotate by age, but not while new ones fail, and spare the operator's own files", async () => {
    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(vi.useRealTimers);
    const { folder } = server.location;
    const daysKeptOn = async (day, write = (path) => backUp({ folder }, { path })) => {
      vi.setSystemTime(START + day * DAY);
      await tendBackups({ folder, sql: server.database.sql, keepDays: 3, log: server.app.log, write });
      return keptFiles(folder).map(({ madeAt }) => (madeAt - START) / DAY);
    };
    expect(await daysKeptOn(0), "an empty database").toEqual([]);
    await newAdmin(server.url);
    for (const day of [0, 0.5, 1]) await daysKeptOn(day);
    writeFileSync(join(folder, "backups", "2020-01-01.backup"), "");
    expect(await daysKeptOn(2)).toEqual([0, 1, 2]);
    expect(await daysKeptOn(3)).toEqual([1, 2, 3]);

    await expect(daysKeptOn(9, () => Promise.reject(new Error("no room")))).rejects.toThrow("no room");
    expect(keptFiles(folder)).toHaveLength(3);
    expect(await daysKeptOn(9)).toEqual([9]);
    expect(existsSync(join(folder, "backups", "2020-01-01.backup"))).toBe(true);
  });
});
