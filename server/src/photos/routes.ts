import { invalid } from "@rollbook/core/problems/problem";
import { replyFrames } from "@rollbook/core/sync/protocol";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { readAs } from "../access/caller";
import { writeAs } from "../commands/write";
import { BINARY, documented, jsonSchema } from "../http/openapi";
import { callerOf, readPermitted, recordId } from "../http/route";
import { readRecord, recordSchema } from "../records/representation";
import type { Services } from "../services";
import { cleanPhoto } from "./clean-photo";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const IMAGE = { content: { "image/jpeg": BINARY } };

async function readPhoto(services: Services, request: FastifyRequest): Promise<Buffer> {
  const { reader } = await readAs(services, await callerOf(services, request));
  return reader.photo(recordId(request));
}

async function setPhoto(services: Services, request: FastifyRequest, jpeg: string | null): Promise<unknown> {
  const caller = await callerOf(services, request);
  const id = recordId(request);
  return writeAs(services, caller, async ({ run, reader }) => {
    await run("beneficiaries.setPhoto", { id, jpeg });
    return readRecord(reader, "beneficiaries", id);
  });
}

export function photoRoutes(app: FastifyInstance, services: Services): void {
  const path = "/orgs/:org/beneficiaries/:id/photo";
  const reply = (): object => recordSchema("beneficiaries");

  app.get(
    path,
    documented(() => ({ summary: "A person's photo", reply: IMAGE })),
    async (request, response) => response.type("image/jpeg").send(await readPhoto(services, request)),
  );
  const asJson = documented(() => ({ summary: "A person's photo as base64", reply: jsonSchema(replyFrames.photo) }));
  app.get("/orgs/:org/sync/photos/:id", asJson, async (request) => ({
    jpeg: (await readPhoto(services, request)).toString("base64"),
  }));
  app.delete(
    path,
    documented(() => ({ summary: "Remove a person's photo", reply: reply() })),
    (request) => setPhoto(services, request, null),
  );

  // In a scope of its own, so that no other route takes images or their larger limit.
  void app.register(async (uploads) => {
    uploads.addContentTypeParser(/^image\//, { parseAs: "buffer", bodyLimit: MAX_PHOTO_BYTES }, (_, body, done) =>
      done(null, body),
    );
    // Before the body is read, so that only someone who may set photos can make the server take one in.
    uploads.addHook(
      "onRequest",
      async (request) => void (await readPermitted(services, request, "beneficiaries.update")),
    );
    uploads.put(
      path,
      documented(() => ({ summary: "Set a person's photo from a JPEG, PNG or WebP", body: IMAGE, reply: reply() })),
      async (request) => {
        if (!Buffer.isBuffer(request.body)) throw invalid("photo", "not-image");
        return setPhoto(services, request, await cleanPhoto(request.body));
      },
    );
  });
}
