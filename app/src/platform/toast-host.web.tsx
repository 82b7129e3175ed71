import { Toaster } from "burnt/web";
import type { ReactNode } from "react";

export function ToastHost(): ReactNode {
  // A toast must never swallow a tap that is meant for the screen under it.
  return (
    <Toaster
      position="top-center"
      theme="system"
      visibleToasts={1}
      toastOptions={{ style: { pointerEvents: "none" } }}
    />
  );
}
