import swagger from "@fastify/swagger";
import { PROBLEMS } from "@rollbook/core/problems/catalogue";
import type { Kind, Kinds } from "@rollbook/core/records/field";
import type { Schema } from "@rollbook/core/records/schema";
import { mapValues, omit } from "es-toolkit";
import type { FastifyInstance, FastifySchema, RouteShorthandOptions } from "fastify";
import { version } from "../../../package.json";

export interface RouteDocumentation {
  summary: string;
  body?: object;
  query?: object;
  reply: object;
  public?: true;
}

declare module "fastify" {
  interface FastifyContextConfig {
    documentation?: () => RouteDocumentation;
  }
}

/** Takes a function, so that schemas are converted when the document is asked for and not at start. */
export function documented(documentation: () => RouteDocumentation): RouteShorthandOptions {
  return { config: { documentation } };
}

export function jsonSchema(schema: Schema<unknown>): object {
  // A narrowing function has no JSON Schema, so the type that it narrows stands for it.
  return omit(schema.in.toJsonSchema({ fallback: (context) => context.base }) as { $schema?: string }, ["$schema"]);
}

export function objectOf(properties: Record<string, object>, required = Object.keys(properties)): object {
  return { type: "object", properties, required };
}

export function listOf(items: object): object {
  return { type: "array", items };
}

export function kindSchema(kind: Kind<unknown>): object {
  return kind.blank === null ? { anyOf: [jsonSchema(kind.schema), { type: "null" }] } : jsonSchema(kind.schema);
}

export function formSchema(kinds: Kinds, { partial = false } = {}): object {
  const required = Object.keys(kinds).filter((name) => !partial && kinds[name]?.initial === undefined);
  return objectOf(mapValues(kinds, kindSchema), required);
}

export const TEXT = { type: "string" };
export const BINARY = { schema: { type: "string", format: "binary" } };

const fieldError = objectOf({ field: TEXT, message: TEXT, code: TEXT });
const problem = objectOf(
  {
    title: TEXT,
    status: { type: "integer" },
    code: { type: "string", enum: Object.keys(PROBLEMS) },
    errors: listOf(fieldError),
  },
  ["title", "status", "code"],
);

function operation(documentation: RouteDocumentation | undefined): FastifySchema {
  if (!documentation) return { hide: true };
  const { summary, body, query, reply } = documentation;
  const refusal = { description: "A problem document", content: { "application/problem+json": { schema: problem } } };
  return {
    summary,
    ...(body && { body }),
    ...(query && { querystring: query }),
    security: documentation.public ? [] : [{ bearer: [] }],
    response: { 200: { description: "Success", ...reply }, default: refusal },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Rollbook", version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
    },
    transform: ({ url, route }) => ({ url, schema: operation(route.config?.documentation?.()) }),
  });
  app.get(
    "/openapi.json",
    documented(() => ({ summary: "This document", reply: { type: "object" }, public: true })),
    async () => app.swagger(),
  );
}
