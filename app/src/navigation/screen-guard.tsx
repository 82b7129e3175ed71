import { Component, type ReactNode } from "react";
import { EmptyState } from "../kit/empty-state";
import { Page } from "../kit/page";
import { t } from "../messages/i18n";

/** Keeps a fault in one screen from blanking the whole app. React offers this to classes only. */
export class ScreenGuard extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const retry = { label: t("common.retry"), onPress: () => this.setState({ failed: false }) };
    return (
      <Page title={t("appName")}>
        <EmptyState icon="alert" title={t("common.screenFailed")} action={retry} />
      </Page>
    );
  }
}
