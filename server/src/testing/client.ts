import { randomUUID } from "node:crypto";

export const PASSWORD = "a long enough password";

/** Calls the API over real HTTP. Paths without a leading slash are within the client's organization. */
export function clientFor(url, session = {}, orgId = undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const response = await fetch(url + (path.startsWith("/") ? path : `/orgs/${orgId}/${path}`), {
      method,
      headers: {
        "content-type": "application/json",
        ...(session.accessToken && { authorization: `Bearer ${session.accessToken}` }),
        ...headers,
      },
      body: typeof body === "string" || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type").includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function ok(method, path, body = undefined) {
    const reply = await send(method, path, body);
    if (reply.status !== 200) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return {
    url,
    session,
    orgId,
    send,
    ok,
    get: (path) => ok("GET", path),
    create: (collection, values) => ok("PUT", `${collection}/${randomUUID()}`, values),
    tryCreate: (collection, values) => send("PUT", `${collection}/${randomUUID()}`, values),
    mark: (sessionId, records) => send("PUT", `sessions/${sessionId}/attendance`, { records }),
    ids: async (collection) => (await ok("GET", collection)).items.map(({ id }) => id).sort(),

    /** Invites someone and accepts as them. */
    async invite(values) {
      const email = `${randomUUID()}@example.org`;
      const member = await ok("POST", "members", { email, ...values });
      const accepted = await ok("POST", "/auth/accept", { email, code: member.invitationCode, password: PASSWORD });
      return { ...clientFor(url, accepted, orgId), member };
    },
  };
}

export function register(url, name = "Amal Saleh") {
  return clientFor(url).ok("POST", "/auth/register", {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    name,
  });
}

export async function newAdmin(url, organization = { name: "Example Relief", country: "JO", timeZone: "Asia/Amman" }) {
  const session = await register(url);
  const { id } = await clientFor(url, session).ok("POST", "/orgs", organization);
  return clientFor(url, session, id);
}

/** The fields that a 422 names, each with its code. */
export function fieldCodes({ status, body }) {
  if (status !== 422) throw new Error(`Expected a 422, got ${status} ${JSON.stringify(body)}`);
  return Object.fromEntries(body.errors.map(({ field, code }) => [field, code]));
}

export function refusal({ status, body }) {
  return `${status} ${body.code}`;
}
