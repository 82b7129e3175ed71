// Loaded into a server process ahead of Rollbook, so that a test can set its time through a file.
import { openSync, readSync } from "node:fs";

const file = openSync(String(process.env.CLOCK_FILE), "r");
const time = new Float64Array(1);

Date.now = () => {
  readSync(file, time, { position: 0 });
  return Number(time[0]);
};
