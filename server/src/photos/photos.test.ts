import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { fieldCodes, refusal } from "../testing/client";
import { openDevice } from "../testing/device";
import { cameraPhoto } from "../testing/photo";
import { school } from "../testing/school";
import { testServer } from "../testing/test-server";

const server = testServer();
const pathOf = ({ id }) => `beneficiaries/${id}/photo`;
const upload = (client, person, bytes) => client.send("PUT", pathOf(person), bytes, { "content-type": "image/jpeg" });

async function expectClean(jpeg) {
  const { format, width, height, exif } = await sharp(jpeg).metadata();
  expect({ format, width, height, exif }).toEqual({ format: "jpeg", width: 240, height: 480, exif: undefined });
}

test("a photo is turned upright, resized and stripped of its location", async () => {
  const { admin, people } = await school(server.url);
  const original = await cameraPhoto();
  expect(original.includes("Secret shelter")).toBe(true);
  expect((await upload(admin, people[0], original)).body.photoPath).toContain(pathOf(people[0]));
  await expectClean(await admin.get(pathOf(people[0])));
  expect((await admin.ok("DELETE", pathOf(people[0]))).photoPath).toBeNull();
  expect(await server.database.sql.selectFrom("photos").selectAll().where("orgId", "=", admin.orgId).execute()).toEqual(
    [],
  );
});

test("what is no photo, or is too large, is refused and the old photo stays", async () => {
  const { admin, people } = await school(server.url);
  const photo = await cameraPhoto();
  await upload(admin, people[0], photo);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const vast = await sharp({ create: { width: 8000, height: 7000, channels: 3, background: "white" } })
    .png()
    .toBuffer();
  for (const bytes of [Buffer.from("not a photo"), Buffer.from(svg), photo.subarray(0, 2000), vast]) {
    expect(fieldCodes(await upload(admin, people[0], bytes))).toEqual({ photo: "not-image" });
  }
  expect(refusal(await upload(admin, people[0], Buffer.alloc(10 * 1024 * 1024 + 1)))).toBe("413 too-large");
  await expectClean(await admin.get(pathOf(people[0])));
});

test("a photo is served only while its person is in the scope of someone who may see photos", async () => {
  const { admin, group, people } = await school(server.url);
  await upload(admin, people[0], await cameraPhoto());
  const statusFor = async (client) => (await client.send("GET", pathOf(people[0]))).status;
  const teacher = await admin.invite({ role: "teacher", groupIds: [group.id] });
  const trusted = await admin.invite({ role: "viewer", wholeOrganization: true, seesPersonalDetails: true });
  expect([await statusFor(teacher), await statusFor(trusted)]).toEqual([200, 200]);
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-09" });
  expect(await statusFor(teacher)).toBe(404);
});

test("a photo taken offline shows at once and is cleaned on arrival, and a bad one holds up nothing", async () => {
  const { admin } = await school(server.url);
  const device = await openDevice(admin);
  device.goOffline();
  const [good, bad] = [
    { id: randomUUID(), jpeg: (await cameraPhoto()).toString("base64") },
    { id: randomUUID(), jpeg: "AAAA" },
  ];
  for (const photo of [bad, good]) {
    await device.store.save("beneficiaries", photo.id, { firstName: "New", consent: true });
    await device.store.run("beneficiaries.setPhoto", photo);
  }
  expect(await device.store.photo(good.id)).toBe(good.jpeg);
  await device.goOnline();
  await expectClean(Buffer.from(await device.store.photo(good.id), "base64"));
  expect(await admin.get(`beneficiaries/${bad.id}`)).toMatchObject({ firstName: "New", photoPath: null });
  expect(device.store.status.needsAttention).toMatchObject([{ name: "beneficiaries.setPhoto" }]);
});
