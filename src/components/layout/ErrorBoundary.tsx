import { Component, type ReactNode } from "react";
import Trouble from "./Trouble";

type Props = { onRetry: () => void; children: ReactNode };
type State = { crashed: boolean };

export default class ErrorBoundary extends Component<Props, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  retry = (): void => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    return this.state.crashed ? (
      <Trouble cause="crash" onRetry={this.retry} />
    ) : (
      this.props.children
    );
  }
}
