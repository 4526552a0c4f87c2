import { Component, type ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** React logs the error. Trying again mounts the screens anew, which offers any draft back. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your records and your last draft are safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
