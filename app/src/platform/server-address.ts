declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

/** A phone can use any server, and a build may name the one that it suggests. Only development builds speak plain HTTP. */
export const SERVER = { choosable: true, httpsOnly: !__DEV__, suggested: process.env.EXPO_PUBLIC_SERVER_URL ?? "" };
