import { Toaster } from "burnt/web";
import type { ReactNode } from "react";
import { useColors } from "../kit/theme";
import { space, WEB_FONT } from "../kit/tokens";
import { layoutDirection } from "../messages/direction";
import { t } from "../messages/i18n";

export function ToastHost(): ReactNode {
  const { surface, text, line } = useColors();
  // A toast must never swallow a tap that is meant for the screen under it.
  return (
    <Toaster
      position="top-center"
      theme="system"
      dir={layoutDirection()}
      containerAriaLabel={t("notifications")}
      visibleToasts={1}
      mobileOffset={{ top: space(1), left: space(12), right: space(12) }}
      toastOptions={{
        style: { pointerEvents: "none", fontFamily: WEB_FONT, background: surface, color: text, borderColor: line },
      }}
    />
  );
}
