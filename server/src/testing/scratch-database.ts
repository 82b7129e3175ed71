import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import type { DatabaseLocation } from "../database/open";

export interface ScratchDatabase {
  location: DatabaseLocation;
  remove(): Promise<void>;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL server at `postgresUrl`, or else SQLite in a temporary folder. */
export async function scratchDatabase(postgresUrl: string | undefined): Promise<ScratchDatabase> {
  if (!postgresUrl) {
    const folder = mkdtempSync(join(tmpdir(), "rollbook-scratch-"));
    return { location: { folder }, remove: async () => rmSync(folder, { recursive: true, force: true }) };
  }
  const name = `rollbook_scratch_${randomUUID().replaceAll("-", "")}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  return { location: { url }, remove: () => administer(postgresUrl, `drop database ${name} with (force)`) };
}
