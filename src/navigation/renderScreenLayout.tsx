import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';

/** A navigator's `screenLayout`: gives each screen its own error boundary. */
export const renderScreenLayout = ({
  children,
}: {
  children: ReactElement;
}): ReactElement => <ErrorBoundary>{children}</ErrorBoundary>;
