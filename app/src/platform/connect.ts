import type { Backend } from "@rollbook/core/store/backend";
import { ApiClient } from "@rollbook/core/sync/api-client";
import { HttpBackend } from "@rollbook/core/sync/http-backend";
import type { SlowCalls } from "@rollbook/core/sync/slow-calls";
import { openStorage } from "./device-storage";
import { createTokenVault } from "./token-vault";

export function connectToServer(serverUrl: string, slowCalls: SlowCalls): Backend {
  const api = new ApiClient(serverUrl, createTokenVault(serverUrl), undefined, slowCalls);
  return new HttpBackend(api, { openStorage, openSocket: (url) => new WebSocket(url) });
}
