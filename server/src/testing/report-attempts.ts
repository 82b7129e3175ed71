import { randomUUID } from "node:crypto";

const READERS = ["admin", "project_manager", "coordinator", "viewer"];

const atCenter = ({ center }) => `?centerId=${center.id}`;

export const REPORT_ATTEMPTS = [
  // These answer for any place, and must then hold nothing of one that is out of reach.
  ...[
    ["attendance", /"sessionsHeld":[1-9]/],
    ["comparison", /"sessionsHeld":[1-9]/],
    ["reach", /"total":[1-9]/],
    ["people", /"total":[1-9]|beneficiaryId/],
    ["sessions", /"total":[1-9]|sessionId/],
    ["staff", /"present":[1-9]|staffId/],
    ["staff-days", /"total":[1-9]|fullName/],
    ["printable", /"(total|present)":[1-9]/],
  ].map(([name, content]) => ({
    route: `GET /reports/${name}`,
    roles: READERS,
    lists: true,
    prepare: (site) => ({ query: atCenter(site) }),
    shows: (text) => content.test(text),
  })),
  {
    route: "GET /reports/targets",
    roles: READERS,
    lists: true,
    // A Coordinator sees a project's name alone.
    listedFor: READERS.filter((role) => role !== "coordinator"),
    async prepare({ admin, project }) {
      await admin.ok("PATCH", `projects/${project.id}`, { targetReach: 10 });
      return { id: project.id, query: `?projectId=${project.id}` };
    },
  },
  {
    route: "GET /reports/export",
    roles: READERS,
    lists: true,
    prepare: (site) => ({ id: site.session.id, query: atCenter(site) }),
  },
  {
    route: "GET /reports/export-progress",
    roles: READERS,
    unplaced: true,
    prepare: () => ({ query: `?ticket=${randomUUID()}` }),
  },
];
