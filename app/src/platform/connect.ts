import type { Backend } from "@rollbook/core/store/backend";
import { ApiClient } from "@rollbook/core/sync/api-client";
import { HttpBackend } from "@rollbook/core/sync/http-backend";
import type { SlowCalls } from "@rollbook/core/sync/slow-calls";
import { i18n } from "../messages/i18n";
import { openStorage } from "./device-storage";
import { createTokenVault } from "./token-vault";

/** The server words mails and exports in the language of the request. */
const fetchInLanguage: typeof fetch = (url, request) =>
  fetch(url, { ...request, headers: { ...request?.headers, "accept-language": i18n.language ?? "*" } });

const DEVICE = {
  openStorage,
  openSocket: (url: string) => new WebSocket(url),
  loadStore: () => import("../after-sign-in"),
};

export function connectToServer(serverUrl: string, slowCalls: SlowCalls): Backend {
  const api = new ApiClient(serverUrl, createTokenVault(serverUrl), fetchInLanguage, slowCalls);
  return new HttpBackend(api, DEVICE);
}
