import { COLLECTIONS } from "@rollbook/core/records/collections";
import { expect, test } from "vitest";
import { clientFor, refusal } from "../testing/client";
import { testServer } from "../testing/test-server";
import { describeFault } from "./logging";

const server = testServer();

test("the OpenAPI document describes the routes from the same fields that validate them", async () => {
  const { paths } = await clientFor(server.url).get("/openapi.json");
  for (const collection of COLLECTIONS) {
    expect(Object.keys(paths[`/orgs/{org}/${collection}/{id}`]).sort()).toEqual(["delete", "get", "patch", "put"]);
  }
  const { properties } = paths["/orgs/{org}/projects/{id}"].put.requestBody.content["application/json"].schema;
  expect(properties).toMatchObject({ code: { type: "string", maxLength: 12 }, centerIds: { type: "array" } });
  expect(paths["/orgs/{org}/reports/attendance"].get.parameters.map(({ name }) => name)).toContain("groupId");
});

test("every route that is not declared public needs a sign-in", async () => {
  const anonymous = clientFor(server.url);
  const { paths } = await anonymous.get("/openapi.json");
  const guarded = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { security }]) =>
      security.length > 0 ? [[method.toUpperCase(), path]] : [],
    ),
  );
  expect(guarded.length).toBeGreaterThan(60);
  for (const [method, path] of guarded) {
    expect(refusal(await anonymous.send(method, path.replace(/{\w+}/g, crypto.randomUUID())))).toBe("401 signed-out");
  }
});

test("health answers, and an unknown address gets a problem document", async () => {
  expect(await clientFor(server.url).get("/health")).toEqual({ status: "ok" });
  expect(refusal(await clientFor(server.url).send("GET", "/nowhere"))).toBe("404 no-such-route");
});

test("a fault is logged without its message, which may quote a person", () => {
  const logged = JSON.stringify(describeFault(new Error('duplicate key "Aya Haddad"')));
  expect(logged).toContain("server.test.ts");
  expect(logged).not.toContain("Haddad");
});
