import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Room for the notch or the system's buttons of a phone on its side. It goes on both sides, so direction plays no part. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}
