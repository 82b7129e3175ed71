import { isIP } from "node:net";
import { InvalidArgumentError, Option } from "commander";

/** An option that can also be set in the environment: `--trust-proxy` as `ROLLBOOK_TRUST_PROXY`. */
export function setting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`ROLLBOOK_${option.name().toUpperCase().replaceAll("-", "_")}`);
}

export function dataFolder(): Option {
  return setting("--data <folder>", "folder of the SQLite database, unless DATABASE_URL is set").default(
    "rollbook-data",
  );
}

export function numberUpTo(most: number): (text: string) => number {
  return (text) => {
    if (!/^\d+$/.test(text) || Number(text) > most) throw new InvalidArgumentError(`Use a number from 0 to ${most}.`);
    return Number(text);
  };
}

export const parsePort = numberUpTo(65_535);

export function parseUrl(text: string): string {
  const url = URL.parse(text);
  if (!url || !/^https?:$/.test(url.protocol) || url.pathname !== "/") {
    throw new InvalidArgumentError("Use an address without a path, like https://rollbook.example.org.");
  }
  return url.origin;
}

function isAddressRange(text: string): boolean {
  const [, address = "", bits = "1"] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(address) > 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

export function parseProxies(text: string): string[] {
  const proxies = text.split(",").map((proxy) => proxy.trim());
  if (!proxies.every((proxy) => proxy === "loopback" || proxy === "uniquelocal" || isAddressRange(proxy)))
    throw new InvalidArgumentError("Use addresses or ranges like 10.0.0.0/8, or loopback, or uniquelocal.");
  return proxies;
}
