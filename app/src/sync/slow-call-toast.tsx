import type { ReactNode } from "react";
import { useEffect, useRef, useState, useSyncExternalStore } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAccount } from "../accounts/use-account";
import { Banner } from "../kit/banner";
import { Column } from "../kit/stack";
import { space, WIDTH } from "../kit/tokens";
import { t } from "../messages/i18n";

const SHOWN_MS = 8000;
/** On a weak signal every call is slow, and a teacher in the middle of roll call need not hear of each. */
const QUIET_MS = 2 * 60_000;

export function useHasSlowCall(): boolean {
  const { slowCalls } = useAccount();
  return useSyncExternalStore(slowCalls.subscribe, () => slowCalls.any);
}

/** The app's own toast, because Android's cannot have a button. */
export function SlowCallToast(): ReactNode {
  const account = useAccount();
  const slow = useHasSlowCall();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  const quietUntil = useRef(0);
  useEffect(() => {
    if (!slow || Date.now() < quietUntil.current) return undefined;
    quietUntil.current = Date.now() + QUIET_MS;
    setShown(true);
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => {
      clearTimeout(timer);
      setShown(false);
    };
  }, [slow]);
  if (!shown) return null;
  const retry = (): void => {
    quietUntil.current = 0;
    account.slowCalls.retry();
  };
  return (
    <Column
      style={{
        position: "absolute",
        top: insets.top + space(2),
        alignSelf: "center",
        width: "92%",
        maxWidth: WIDTH.dialog,
      }}
    >
      <Banner tone="warning" icon="late" label={t("sync.slow")} action={{ label: t("common.retry"), onPress: retry }} />
    </Column>
  );
}
