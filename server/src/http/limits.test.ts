import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { range } from "es-toolkit";
import sharp from "sharp";
import { expect, test } from "vitest";
import { SHEET_PART, sample, withPart } from "../rosters/testing/files";
import { fieldCodes } from "../testing/client";
import { newFolder, started } from "../testing/command";
import { upload } from "../testing/import-attempts";
import { school } from "../testing/school";

const MEGABYTE = 1024 * 1024;

/** Counts buffers and threads too, which a cap on the heap does not. Only Linux tells. */
function peakMegabytes({ pid }) {
  return /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))[1] / 1024;
}

/** Never ends the request, so an answer shows that the server did not wait for the whole of it. */
async function answerToUnfinished(admin, route, headers, start = "") {
  const [method, path] = route.split(" ");
  const authorization = `Bearer ${admin.session.accessToken}`;
  const sent = request(`${admin.url}/orgs/${admin.orgId}/${path}`, { method, headers: { authorization, ...headers } });
  sent.write(start);
  const { code } = await json((await once(sent, "response"))[0]);
  sent.destroy();
  return code;
}

test.runIf(process.env.TEST_ENGINE === "sqlite")(
  "each limit refuses, and the server goes on, within 512 MB",
  async () => {
    const server = await started(["serve", "--data", newFolder()], {
      env: { NODE_OPTIONS: "--max-old-space-size=192" },
    });
    const { admin, people, session, activity } = await school(server.url);
    const photo = `beneficiaries/${people[0].id}/photo`;

    for (const [route, type, megabytes] of [
      ["POST sync/push", "application/json", 2],
      [`PUT ${photo}`, "image/jpeg", 10],
      ["POST imports/preview", "application/octet-stream", 20],
    ]) {
      const size = megabytes * MEGABYTE + 1;
      expect(await answerToUnfinished(admin, route, { "content-type": type, "content-length": size })).toBe(
        "too-large",
      );
      expect(await answerToUnfinished(admin, route, { "content-type": type }, Buffer.alloc(size, " "))).toBe(
        "too-large",
      );
    }

    const crowd = range(5001).map(() => ({ beneficiaryId: crypto.randomUUID(), status: "present" }));
    expect(fieldCodes(await admin.mark(session.id, crowd))).toEqual({ records: "too-many" });
    const forEver = {
      date: "2026-01-01",
      untilDate: "2999-12-31",
      weekdays: [1, 2, 3],
      startTime: "09:00",
      endTime: "10:00",
    };
    expect(fieldCodes(await admin.send("POST", `activities/${activity.id}/series`, forEver))).toEqual({
      untilDate: "too-many-sessions",
    });

    const unpacking = withPart(
      sample("title-above-header.xlsx"),
      SHEET_PART,
      (sheet) => sheet + " ".repeat(200 * MEGABYTE),
    );
    for (const [code, file] of [
      ["too-many-rows", `Name\n${"Al\n".repeat(6_000_000)}`],
      ["unpacks-too-large", unpacking],
    ]) {
      const { query, body, headers } = upload(file);
      expect((await admin.send("POST", `imports/preview${query}`, body, headers)).body).toMatchObject({
        refusal: { code },
      });
    }

    const poster = await sharp({ create: { width: 8000, height: 6300, channels: 3, background: "white" } })
      .jpeg()
      .toBuffer();
    expect(fieldCodes(await admin.send("PUT", photo, poster, { "content-type": "image/jpeg" }))).toEqual({
      photo: "not-image",
    });

    expect((await admin.get(`sessions/${session.id}/attendance`)).records).toHaveLength(4);
    if (process.platform === "linux") expect(peakMegabytes(server)).toBeLessThan(512);
  },
);
