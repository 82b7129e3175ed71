import { setTimeout } from "node:timers/promises";
import { seededRandom } from "@rollbook/core/demo/random";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { startRollbook } from "../../../scripts/start-rollbook";
import { clientFor } from "../testing/client";
import { envelopeOf } from "../testing/device";
import { school } from "../testing/school";
import { scratchDatabase } from "../testing/scratch-database";

const KILLS = Number(process.env.SERVER_KILLS ?? 5);
const WRITERS = 8;

test(`killing the server ${KILLS} times under load loses no acknowledged sheet and leaves no half of one`, {
  timeout: 30_000 * KILLS,
}, async () => {
  const { location, remove } = await scratchDatabase(
    process.env.TEST_ENGINE === "postgres" ? process.env.TEST_DATABASE_URL : undefined,
  );
  const start = () => startRollbook(["serve", "--data", location.folder ?? "unused"], location.url);
  let server = await start();
  onTestFinished(() => server.stop().then(remove));
  const { admin, people, addPerson, addSession } = await school(server.url);
  for (const number of range(21)) people.push(await addPerson(`Pupil ${number}`));
  const sheets = [];
  for (const _ of range(WRITERS)) sheets.push({ id: (await addSession("2026-06-01")).id, acknowledged: 0, sent: 0 });

  // Each save writes its own number into all 25 notes, half of the writers by REST and half through the queue.
  async function save(client, sheet, queued) {
    const number = ++sheet.sent;
    const records = people.map(({ id }) => ({
      beneficiaryId: id,
      status: number % 2 ? "present" : "absent",
      note: String(number),
    }));
    if (queued) {
      const { outcomes } = await client.ok("POST", "sync/push", {
        envelopes: [envelopeOf("attendance.save", { sessionId: sheet.id, records })],
      });
      if (outcomes[0].status !== "applied") return;
    } else await client.ok("PUT", `sessions/${sheet.id}/attendance`, { records });
    sheet.acknowledged = number;
  }

  const random = seededRandom(9);
  let cutShort = 0;
  for (const _ of range(KILLS)) {
    let client = clientFor(server.url, admin.session, admin.orgId);
    await Promise.all(sheets.map((sheet, index) => save(client, sheet, index % 2)));
    const load = Promise.allSettled(
      sheets.map(async (sheet, index) => {
        for (;;) await save(client, sheet, index % 2);
      }),
    );
    await setTimeout(random.between(20, 300));
    await server.kill();
    await load;
    server = await start();
    client = clientFor(server.url, admin.session, admin.orgId);
    for (const { id, acknowledged, sent } of sheets) {
      const notes = new Set((await client.get(`sessions/${id}/attendance`)).records.map(({ note }) => Number(note)));
      const [stored] = notes;
      expect(notes.size).toBe(1);
      expect([acknowledged, sent]).toContain(stored);
      expect(await client.get(`sessions/${id}`)).toMatchObject({ [stored % 2 ? "present" : "absent"]: 25 });
      expect((await client.get(`history/${id}`)).items[0].changes[people[0].id].after.note).toBe(String(stored));
      if (stored < sent) cutShort++;
    }
  }
  expect(cutShort).toBeGreaterThan(0);
});
