import { Toaster } from "burnt/web";
import type { ReactNode } from "react";
import { sized } from "../kit/text-flow";
import { useColors } from "../kit/theme";
import { space, TYPE, WEB_FONT } from "../kit/tokens";
import { layoutDirection } from "../messages/direction";
import { t } from "../messages/i18n";

/** Clear of the tallest footer, a sheet's. At the top, a toast would cover the title of the page that it leads to. */
const ABOVE_FOOTER = space(36);

export function ToastHost(): ReactNode {
  const { ground, text } = useColors();
  // A toast must never swallow a tap that is meant for the screen under it.
  return (
    <Toaster
      position="bottom-center"
      theme="system"
      dir={layoutDirection()}
      containerAriaLabel={t("notifications")}
      visibleToasts={1}
      offset={{ bottom: ABOVE_FOOTER }}
      mobileOffset={{ bottom: ABOVE_FOOTER, left: space(12), right: space(12) }}
      toastOptions={{
        style: {
          pointerEvents: "none",
          fontFamily: WEB_FONT,
          fontSize: sized(TYPE.small.fontSize),
          background: text,
          color: ground,
          borderColor: text,
        },
      }}
    />
  );
}
