import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Page } from './Page';
import { PageFooter } from './PageFooter';

interface ErrorBoundaryProps {
  /** Adds a "Go back" action, for a screen that has no tab bar to leave by. */
  onLeave?: () => void;
  pageVariant?: 'tab' | 'stack';
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a screen that throws with a recovery view. The services, and the audio, keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const { onLeave, pageVariant } = this.props;
    const footer = (
      <PageFooter
        primaryAction={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        secondaryAction={onLeave && { label: 'Go back', onPress: onLeave }}
      />
    );
    return (
      <Page variant={pageVariant} footer={footer}>
        <EmptyState
          drawing={<Icon name="sounds" size={48} tone="secondary" />}
          title="This screen ran into a problem"
          message="Your sound keeps playing, and everything you saved is safe."
        />
      </Page>
    );
  }
}
