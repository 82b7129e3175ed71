const READERS = ["admin", "project_manager", "coordinator", "viewer"];

export const REPORT_ATTEMPTS = [
  // These answer for any place, and must then hold nothing of one that is out of reach.
  ...[
    ["attendance", '"sessionsHeld":0'],
    ["reach", '"total":0'],
  ].map(([name, empty]) => ({
    route: `GET /reports/${name}`,
    roles: READERS,
    lists: true,
    prepare: ({ center }) => ({ query: `?centerId=${center.id}` }),
    shows: (text) => !text.includes(empty),
  })),
  {
    route: "GET /reports/export",
    roles: READERS,
    lists: true,
    prepare: ({ center, session }) => ({ id: session.id, query: `?centerId=${center.id}` }),
  },
];
