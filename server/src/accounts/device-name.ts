import { compact } from "es-toolkit";
import type { FastifyRequest } from "fastify";

const LONGEST_AGENT = 300;

/** Such as "Firefox, Windows", or empty. Any client can claim any of these, so it only helps people tell their devices apart. */
export async function deviceNameOf({ headers }: FastifyRequest): Promise<string> {
  const agent = headers["user-agent"]?.slice(0, LONGEST_AGENT) ?? "";
  // The app goes by the name of each system's own HTTP client.
  if (agent.startsWith("okhttp/")) return "Rollbook, Android";
  if (agent.includes(" CFNetwork/")) return "Rollbook, iOS";
  if (!agent.startsWith("Mozilla/")) return "";
  const { browser, os } = (await import("bowser")).default.parse(agent);
  return compact([browser.name, os.name]).join(", ");
}
