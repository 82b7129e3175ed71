import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "../kit/banner";
import { Column } from "../kit/stack";
import { space, WIDTH } from "../kit/tokens";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";

interface Offer {
  /** What was just done. */
  label: string;
  undo(): Promise<unknown>;
}

const SHOWN_MS = 10_000;
/** Clear of a page's main button. */
const ABOVE_FOOTER = space(22);

const OfferContext = createContext<(offer: Offer) => void>(() => {});

export function useOfferUndo(): (offer: Offer) => void {
  return use(OfferContext);
}

/** Stands above the screens, since the one that deleted a record is gone with it. A system toast cannot have a button. */
export function UndoOffers({ children }: { children: ReactNode }): ReactNode {
  const [offer, setOffer] = useState<Offer>();
  const bottom = useSafeAreaInsets().bottom + ABOVE_FOOTER;
  useEffect(() => {
    if (!offer) return undefined;
    AccessibilityInfo.announceForAccessibility(offer.label);
    const timer = setTimeout(() => setOffer(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [offer]);
  const take = ({ undo }: Offer): void => {
    setOffer(undefined);
    void attempt(undo(), t("common.undone"));
  };
  return (
    <OfferContext value={setOffer}>
      {children}
      {offer && (
        <Column style={{ position: "absolute", bottom, alignSelf: "center", width: "84%", maxWidth: WIDTH.dialog }}>
          <Banner
            tone="accent"
            icon="done"
            label={offer.label}
            action={{ label: t("common.undo"), onPress: () => take(offer) }}
          />
        </Column>
      )}
    </OfferContext>
  );
}
