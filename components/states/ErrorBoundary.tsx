import { Component, type ReactNode } from "react";

import { ScreenFrame } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { i18n } from "@/locales/i18n";

/** Replaces a screen that threw while rendering. Retrying mounts the navigator again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <EmptyState
          icon="alert"
          title={i18n.t("common.states.crashTitle")}
          message={i18n.t("common.states.crashMessage")}
          action={{ label: i18n.t("common.retry"), onPress: () => this.setState({ hasError: false }) }}
        />
      </ScreenFrame>
    );
  }
}
