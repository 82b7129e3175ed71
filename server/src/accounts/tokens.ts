import { createHmac, randomBytes, subtle } from "node:crypto";
import { Problem } from "@rollbook/core/problems/problem";
import { errors, type JWTPayload, jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import type { Sql } from "../database/database";

export interface AccessClaims {
  sub: string;
  /** The device's sign-in. The token dies with it. */
  sid: string;
  email: string;
  name: string;
}

export interface RefreshClaims {
  sid: string;
  generation: number;
}

interface Claims {
  access: AccessClaims;
  refresh: RefreshClaims;
}

const ACCESS_SECONDS = 60 * 60;

export interface Tokens {
  sign<Kind extends keyof Claims>(kind: Kind, claims: Claims[Kind]): Promise<string>;
  verify<Kind extends keyof Claims>(kind: Kind, token: string | undefined): Promise<Claims[Kind]>;
  /** A short proof that this server vouched for the parts, where a whole token would be too long. */
  seal(parts: unknown[]): string;
}

/** Made at first start and kept in the database, so that every server process has the same one. */
async function loadSigningKey(sql: Sql): Promise<Uint8Array<ArrayBuffer>> {
  const fresh = { name: "signingKey", value: randomBytes(32).toString("base64") };
  await sql
    .insertInto("settings")
    .values(fresh)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await sql
    .selectFrom("settings")
    .select("value")
    .where("name", "=", fresh.name)
    .executeTakeFirstOrThrow();
  return Buffer.from(value, "base64");
}

export async function createTokens(sql: Sql, now: () => number): Promise<Tokens> {
  const secret = await loadSigningKey(sql);
  const key = await subtle.importKey("raw", secret, { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]);
  // A device sends the same token for an hour, and WebCrypto takes a trip to another thread for each check.
  const verified = new LRUCache<string, JWTPayload>({ max: 5000 });
  return {
    seal: (parts) => createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url").slice(0, 22),
    sign(kind, claims) {
      const token = new SignJWT({ ...claims } as JWTPayload).setProtectedHeader({ alg: "HS256" }).setAudience(kind);
      const seconds = Math.floor(now() / 1000);
      // A refresh token's life is kept in its sign-in row, because it runs from the last use.
      return (kind === "access" ? token.setIssuedAt(seconds).setExpirationTime(seconds + ACCESS_SECONDS) : token).sign(
        key,
      );
    },
    async verify<Kind extends keyof Claims>(kind: Kind, token = "") {
      const known = verified.get(token);
      if (known?.aud === kind && now() < Number(known.exp) * 1000) return known as JWTPayload & Claims[Kind];
      try {
        const options = { algorithms: ["HS256"], audience: kind, currentDate: new Date(now()) };
        const { payload } = await jwtVerify<Claims[Kind]>(token, key, options);
        if (kind === "access") verified.set(token, payload);
        return payload;
      } catch (error) {
        throw error instanceof errors.JOSEError ? new Problem("signed-out") : error;
      }
    },
  };
}
