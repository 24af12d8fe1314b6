import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components';

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** Gives each screen its own error boundary, so that one failure leaves the others usable. */
export function renderScreenLayout({ children, navigation }: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

export function renderTabLayout({ children }: Pick<ScreenLayoutProps, 'children'>): ReactElement {
  return <ErrorBoundary pageVariant="tab">{children}</ErrorBoundary>;
}
