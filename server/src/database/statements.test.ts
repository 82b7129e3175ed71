import { expect, onTestFinished, test } from "vitest";
import { testServer } from "../testing/test-server";
import { openDatabase } from "./open";

const server = testServer();

test("a statement that was kept shows a column that another process has added since", async () => {
  const database = await openDatabase(server.location);
  onTestFinished(() => database.close());
  const read = () => database.sql.selectFrom("settings").selectAll().where("name", "=", "signingKey").execute();
  await read();
  await server.database.sql.schema.alterTable("settings").addColumn("added", "text").execute();
  // PostgreSQL refuses the outdated statement once.
  expect(await read().catch(read)).toMatchObject([{ name: "signingKey", added: null }]);
});
