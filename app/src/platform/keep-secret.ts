import { setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";

/** An iPhone's backup holds the encrypted records, so it must not bring their key or a sign-in to another phone. */
export function keepSecret(name: string, secret: string): Promise<void> {
  return setItemAsync(name, secret, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
}
