import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, symlinkSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { unzipSync } from "fflate";
import { expect, onTestFinished, test } from "vitest";
import { startRollbook } from "../../../scripts/start-rollbook";
import { sample } from "../rosters/testing/files";
import { newFolder } from "../testing/command";
import { upload } from "../testing/import-attempts";
import { cameraPhoto } from "../testing/photo";
import { marks, school } from "../testing/school";

/** Links the declared dependencies instead of compiling them again. `scripts/check-installs.sh` makes real installs. */
function unpackInto(folder) {
  const archive = execFileSync("npm", ["pack", "--silent", "--ignore-scripts", "--pack-destination", folder], {
    encoding: "utf8",
  });
  execFileSync("tar", ["-xzf", archive.trim(), "--strip-components=1"], { cwd: folder });
  const { bin, dependencies } = JSON.parse(readFileSync(join(folder, "package.json")));
  for (const name of Object.keys(dependencies).map((name) => join("node_modules", name))) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    symlinkSync(resolve(name), join(folder, name));
  }
  return join(folder, bin.rollbook);
}

test.runIf(process.env.TEST_ENGINE === "sqlite")(
  "the package serves the whole app and runs the main job outside the checkout",
  async () => {
    const { url, stop } = await startRollbook(["serve", "--data", newFolder()], "", unpackInto(newFolder()));
    onTestFinished(stop);
    const worker = await (await fetch(`${url}/service-worker.js`)).text();
    const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
    expect(files).toContain("index.html");
    for (const path of files) expect((await fetch(`${url}/${path}`, { method: "HEAD" })).status, path).toBe(200);

    const { admin, people, addSession } = await school(url);
    await admin.mark((await addSession("2026-06-01")).id, marks(people, "present", "late", "absent", "absent"));
    const june = "from=2026-06-01&to=2026-06-30";
    expect(await admin.get(`reports/attendance?${june}`)).toMatchObject({ rate: 50 });
    expect(Object.keys(unzipSync(await admin.get(`reports/export?${june}`)))).toContain("attendance.csv");

    const photo = await admin.send("PUT", `beneficiaries/${people[0].id}/photo`, await cameraPhoto(), {
      "content-type": "image/jpeg",
    });
    const { query, body, headers } = upload(sample("title-above-header.xlsx"));
    const preview = await admin.send("POST", `imports/preview${query}`, body, headers);
    expect([photo.status, preview.status, preview.body.refusal ?? null]).toEqual([200, 200, null]);
  },
);
