import { startSignIn } from "../accounts/sign-ins";
import { createTokens } from "../accounts/tokens";
import { loadInvented } from "../demo/load";
import { clientFor } from "./client";

/** Loads an invented organization beside any others, and returns a signed-in client for each role. */
export async function loadWithClients(server, invented) {
  const { database } = server;
  const { organization, structure } = invented;
  for (const member of structure.members) member.email = `${organization.id}.${member.email}`;
  await loadInvented(database, invented);
  const now = () => server.now;
  const tokens = await createTokens(database.sql, now);
  const clients = {};
  async function signIn(member) {
    // A server that has restarted has another connection.
    const services = { database: server.database, now, tokens };
    const session = await startSignIn(services, { id: member.userId, email: member.email, name: member.displayName });
    return { ...clientFor(server.url, session, organization.id), member, onAnotherDevice: () => signIn(member) };
  }
  for (const member of structure.members) clients[member.role] = await signIn(member);
  return clients;
}
