import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a render error, which React logs, and offers to mount `children` again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <ErrorScreen
            title={t('crash.title')}
            message={t('crash.message')}
            action={{
              label: t('crash.action'),
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        )}
      </Translation>
    );
  }
}
