import { getRandomValues } from "expo-crypto";

// The uuid package reads this global, which Hermes lacks.
if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
