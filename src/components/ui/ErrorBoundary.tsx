import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { reportCrash } from '../../usecases/telemetry/reportCrash';
import { EmptyState } from './EmptyState';

interface ErrorFallbackProps {
  onRetry: () => void;
}

/** Uses neither the store, the navigator nor an injected view. */
const ErrorFallback = ({ onRetry }: ErrorFallbackProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
};

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorCatcherProps extends ErrorBoundaryProps {
  onError: (error: unknown) => void;
}

interface ErrorCatcherState {
  hasError: boolean;
}

class ErrorCatcher extends Component<ErrorCatcherProps, ErrorCatcherState> {
  override state: ErrorCatcherState = { hasError: false };

  static getDerivedStateFromError(): ErrorCatcherState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return (
        <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

/** Reports a render error in `children` and offers to render them again. */
export const ErrorBoundary = ({
  children,
}: ErrorBoundaryProps): ReactElement => {
  const dispatch = useAppDispatch();
  return (
    <ErrorCatcher onError={error => dispatch(reportCrash(error))}>
      {children}
    </ErrorCatcher>
  );
};
