import { randomUUID } from "node:crypto";
import { allRows, inventOrganization } from "@rollbook/core/demo/generate";
import { is } from "@rollbook/core/records/filter";
import { MemoryBackend } from "@rollbook/core/store/memory-backend";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { openDevice } from "../testing/device";
import { loadWithClients } from "../testing/invented";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();
const SHAPE = { centers: 2, projects: 2, groupsPerCenter: 8, peoplePerGroup: 4, heldSessionsPerGroup: 2 };
let seed = 0;

/** Each gives a function that opens a store for a member of the invented organization. */
const IMPLEMENTATIONS = {
  async "in memory"(invented) {
    const backend = new MemoryBackend(() => server.now);
    backend.seed(invented.organization, allRows(invented));
    return async ({ email }) => {
      await backend.signIn({ way: "login", values: { email, password: "any" } });
      return backend.openStore((await backend.listMemberships())[0]);
    };
  },
  async "over HTTP"(invented) {
    const clients = await loadWithClients(server, invented);
    return async ({ role }) => (await openDevice(clients[role])).store;
  },
};

/** A write's verdict, whether it came at once or from the server. */
async function verdict(store, write) {
  try {
    await write;
  } catch (problem) {
    return problem.code;
  }
  await store.sync();
  return store.status.needsAttention.at(-1)?.problem.code ?? "saved";
}

describe.each(Object.keys(IMPLEMENTATIONS))("a DataStore %s", (implementation) => {
  let open;
  let structure;
  beforeEach(async () => {
    const invented = inventOrganization(SHAPE, ++seed, server.now);
    ({ structure } = invented);
    const openFor = await IMPLEMENTATIONS[implementation](invented);
    open = (role) => openFor(structure.members.find((member) => member.role === role));
  });
  const todaysSheet = (store) => {
    const [session] = store.list("sessions", is("date", TODAY));
    return {
      session,
      personIds: store.list("enrollments", is("groupId", session.groupId)).map((row) => row.beneficiaryId),
    };
  };

  test("shows a save at once, tells subscribers, and passes it to other members", async () => {
    const [admin, viewer] = [await open("admin"), await open("viewer")];
    const listener = vi.fn();
    const unsubscribe = admin.subscribe(listener);
    const id = randomUUID();
    await admin.save("centers", id, { name: "  New center " });
    expect(admin.get("centers", id)).toMatchObject({ name: "New center", addressText: null });
    expect(listener).toHaveBeenCalled();
    unsubscribe();
    listener.mockClear();
    await admin.sync();
    await viewer.sync();
    expect(viewer.get("centers", id).name).toBe("New center");
    expect(listener).not.toHaveBeenCalled();
  });

  test("refuses bad input at once, naming each field", async () => {
    const admin = await open("admin");
    const error = await admin
      .save("projects", randomUUID(), { code: "X", startDate: TODAY, endDate: "2020-01-01" })
      .catch((e) => e);
    expect(error.errors.map(({ field }) => field).sort()).toEqual(["endDate", "name"]);
    expect(admin.list("projects")).toHaveLength(2);
  });

  test("saves a batch whole or not at all", async () => {
    const admin = await open("admin");
    const batch = (...names) =>
      admin.saveBatch(
        "centers",
        names.map((name) => ({ id: randomUUID(), values: { name } })),
      );
    expect(await verdict(admin, batch("One", ""))).toBe("invalid");
    expect(admin.list("centers")).toHaveLength(2);
    expect(await verdict(admin, batch("One", "Two"))).toBe("saved");
    expect(admin.list("centers")).toHaveLength(4);
  });

  test("merges two members' edits field by field", async () => {
    const [admin, coordinator] = [await open("admin"), await open("coordinator")];
    const [{ id }] = coordinator.list("beneficiaries");
    await admin.save("beneficiaries", id, { notes: "Needs glasses" });
    await coordinator.save("beneficiaries", id, { lastName: "Awad" });
    for (const store of [admin, coordinator, admin]) await store.sync();
    expect(admin.get("beneficiaries", id)).toMatchObject({ notes: "Needs glasses", lastName: "Awad" });
  });

  test("gives a new person the next code, and enrolls them under one id", async () => {
    const coordinator = await open("coordinator");
    const id = randomUUID();
    await coordinator.save("beneficiaries", id, {
      firstName: "Zaid",
      consent: true,
      groupIds: [structure.groups[0].id],
    });
    const [enrollment] = coordinator.list("enrollments", is("beneficiaryId", id));
    await coordinator.sync();
    expect(coordinator.get("beneficiaries", id).code).toBe("B-00065");
    expect(coordinator.list("enrollments", is("beneficiaryId", id))).toMatchObject([
      { id: enrollment.id, startDate: TODAY },
    ]);
  });

  test("holds only a Teacher's groups, and only the fields that a Teacher may see", async () => {
    const teacher = await open("teacher");
    expect([teacher.list("groups").length, teacher.list("beneficiaries").length]).toEqual([7, 28]);
    expect(JSON.stringify(teacher.list("beneficiaries"))).not.toMatch(/guardian|\+4477|gender/);
    expect(teacher.get("groups", structure.groups[7].id)).toBeUndefined();
  });

  test("refuses a Viewer's write, and a write outside the scope", async () => {
    const [viewer, coordinator] = [await open("viewer"), await open("coordinator")];
    expect(await verdict(viewer, viewer.save("centers", structure.centers[0].id, { name: "Mine" }))).toBe("forbidden");
    const elsewhere = structure.groups.at(-1).id;
    expect(await verdict(coordinator, coordinator.run("groups.delete", { id: elsewhere }))).toBe("not-found");
  });

  test("saves a sheet, which makes its session held", async () => {
    const teacher = await open("teacher");
    const { session, personIds } = todaysSheet(teacher);
    const records = personIds.map((beneficiaryId, index) => ({ beneficiaryId, status: index ? "present" : "absent" }));
    await teacher.run("attendance.save", { sessionId: session.id, records });
    for (const _ of ["before", "after a sync"]) {
      expect(teacher.get("sessions", session.id)).toMatchObject({ status: "held", present: 3, absent: 1 });
      expect(teacher.list("attendance", is("sessionId", session.id))).toHaveLength(4);
      await teacher.sync();
    }
  });

  test("takes no attendance for a session that another member cancelled", async () => {
    const [admin, teacher] = [await open("admin"), await open("teacher")];
    const { session, personIds } = todaysSheet(teacher);
    await verdict(admin, admin.run("sessions.cancel", { id: session.id }));
    const sheet = { sessionId: session.id, records: [{ beneficiaryId: personIds[0], status: "late" }] };
    expect(await verdict(teacher, teacher.run("attendance.save", sheet))).toBe("session-cancelled");
    expect(teacher.list("attendance", is("sessionId", session.id))).toEqual([]);
  });

  test("drops a deleted record for everyone", async () => {
    const [admin, teacher] = [await open("admin"), await open("teacher")];
    const { session } = todaysSheet(teacher);
    await verdict(admin, admin.run("sessions.delete", { id: session.id }));
    await teacher.sync();
    expect([admin.get("sessions", session.id), teacher.get("sessions", session.id)]).toEqual([undefined, undefined]);
  });

  test("keeps a draft until it is forgotten", async () => {
    const teacher = await open("teacher");
    await teacher.keepDraft("sheet", { a: 1 });
    expect(teacher.draft("sheet")).toEqual({ a: 1 });
    await teacher.keepDraft("sheet", undefined);
    expect(teacher.draft("sheet")).toBeUndefined();
  });
});
