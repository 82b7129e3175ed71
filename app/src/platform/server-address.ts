declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

/** A phone can use any server. A build may name the one that it suggests. */
export const SERVER = { choosable: true, suggested: process.env.EXPO_PUBLIC_SERVER_URL ?? "" };
