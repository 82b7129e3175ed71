import { isLanguage, LANGUAGES, type Language } from "@rollbook/core/languages/languages";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";

/** The language that `?language=` names, or else the best for `Accept-Language`, or else English. */
export function languageOf(request: FastifyRequest): Language {
  const { language } = request.query as { language?: unknown };
  return [language, new Negotiator(request).language([...LANGUAGES])].find(isLanguage) ?? "en";
}
