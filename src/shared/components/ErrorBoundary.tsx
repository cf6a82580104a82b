import { Component, type ReactNode } from "react";
import { i18n } from "@/constants/i18n";
import { reportError } from "@/services/crashReporting";
import { Button, StateMessage } from "../design";

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="negative"
        title={i18n.t("errors.crashTitle")}
        description={i18n.t("errors.crashDescription")}
      >
        <Button label={i18n.t("common.retry")} onPress={() => this.setState({ hasError: false })} />
      </StateMessage>
    );
  }
}
