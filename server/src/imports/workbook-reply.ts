import { MEDIA_TYPES } from "@rollbook/core/reports/api";
import type { FastifyReply } from "fastify";
import { BINARY } from "../http/openapi";

export const WORKBOOK = { content: { [MEDIA_TYPES.xlsx]: BINARY } };

export function sendWorkbook(reply: FastifyReply, name: string, file: Buffer): FastifyReply {
  return reply.type(MEDIA_TYPES.xlsx).header("content-disposition", `attachment; filename="${name}.xlsx"`).send(file);
}
