import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './button';
import { DownloadDraftButton } from './download-draft-button';
import { MessageView } from './message-view';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Keeps a rendering error from leaving a blank page. The draft stays in the store. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <MessageView
        icon="alert-circle-outline"
        title="This page ran into a problem"
        message="Your saved records are safe on your phone."
      >
        <div className="chip-row">
          <DownloadDraftButton />
          <Button variant="primary" onClick={() => location.reload()}>
            Reload
          </Button>
        </div>
      </MessageView>
    );
  }
}
