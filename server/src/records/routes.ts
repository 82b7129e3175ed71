import { can } from "@rollbook/core/access/permissions";
import type { CommandName } from "@rollbook/core/commands/registry";
import { Problem } from "@rollbook/core/problems/problem";
import { COLLECTIONS, type Collection, writableKinds } from "@rollbook/core/records/collections";
import { id as idKind, optional } from "@rollbook/core/records/field";
import { EVERYTHING, is } from "@rollbook/core/records/filter";
import { asObject, parseFields } from "@rollbook/core/records/parse-fields";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { readAs } from "../access/caller";
import { writeAs } from "../commands/write";
import type { Query } from "../database/sql-rows";
import { documented, formSchema, listOf, objectOf } from "../http/openapi";
import { callerOf, queryOf, recordId } from "../http/route";
import type { Services } from "../services";
import { ACTIONS } from "./actions";
import { readRecord, readRecords, recordSchema } from "./representation";

const PAGE_SIZE = 500;
const PAGE_QUERY = { cursor: optional(idKind) };

/** Runs a command on one record, and answers with the record: as it now is, or as it last was. */
async function change(
  services: Services,
  request: FastifyRequest,
  collection: Collection,
  command: CommandName,
): Promise<object> {
  const caller = await callerOf(services, request);
  const id = recordId(request, { chosenByCaller: request.method === "PUT" });
  const takesValues = command.endsWith(".save") || ACTIONS.some((action) => action.command === command && action.form);
  const input = takesValues ? { id, values: asObject(request.body), updateOnly: request.method === "PATCH" } : { id };
  return writeAs(services, caller, async ({ reader, run }) => {
    const before = takesValues ? undefined : await readRecord(reader, collection, id);
    await run(command, input);
    return (await readRecord(reader, collection, id)) ?? before ?? { id };
  });
}

function collectionRoutes(app: FastifyInstance, services: Services, collection: Collection): void {
  const path = `/orgs/:org/${collection}`;
  const about = (summary: string, body?: () => object) =>
    documented(() => ({ summary, reply: recordSchema(collection), ...(body && { body: body() }) }));
  const values = (): object => formSchema(writableKinds(collection), { partial: true });

  const list = documented(() => ({
    summary: `List ${collection} in scope`,
    query: formSchema(PAGE_QUERY),
    reply: objectOf({ items: listOf(recordSchema(collection)), next: { type: ["string", "null"] } }),
  }));
  app.get(path, list, async (request) => {
    const { reader } = await readAs(services, await callerOf(services, request));
    const { cursor } = parseFields(PAGE_QUERY, queryOf(request));
    const page = (query: Query): Query =>
      (cursor ? query.where("id", ">", cursor) : query).orderBy("id").limit(PAGE_SIZE + 1);
    const found = await readRecords(
      reader,
      collection,
      collection === "beneficiaries" ? is("deleted", false) : EVERYTHING,
      page,
    );
    const items = found.slice(0, PAGE_SIZE);
    return { items, next: found.length > PAGE_SIZE ? items.at(-1)?.id : null };
  });

  app.get(`${path}/:id`, about("Read a record"), async (request) => {
    const { reader } = await readAs(services, await callerOf(services, request));
    const record = await readRecord(reader, collection, recordId(request));
    if (!record || (record.deleted && !can(reader.actor.member, "beneficiaries.delete")))
      throw new Problem("not-found");
    return record;
  });

  const save = (request: FastifyRequest): Promise<object> =>
    change(services, request, collection, `${collection}.save`);
  app.put(`${path}/:id`, about("Create or update a record", values), save);
  app.patch(`${path}/:id`, about("Update a record", values), save);
  app.delete(`${path}/:id`, about("Delete a record"), (request) =>
    change(services, request, collection, `${collection}.delete`),
  );
}

export function recordRoutes(app: FastifyInstance, services: Services): void {
  for (const collection of COLLECTIONS) collectionRoutes(app, services, collection);
  for (const { collection, action, command, summary, form } of ACTIONS) {
    const documentation = documented(() => ({
      summary,
      reply: recordSchema(collection),
      ...(form && { body: formSchema(form, { partial: command === "sessions.changeFollowing" }) }),
    }));
    app.post(`/orgs/:org/${collection}/:id/${action}`, documentation, (request) =>
      change(services, request, collection, command),
    );
  }
}
