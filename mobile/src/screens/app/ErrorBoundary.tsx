import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Logo, Screen, ScrollBody, TabHeader } from '../../components';

type ErrorBoundaryProps = { onError?: (error: Error) => void; onRestart: () => void; children: ReactNode };

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader leading={<Logo />} title="Lipat" />}>
      <ScrollBody>
        <EmptyState
          illustration="error"
          title={t('app.crash.title')}
          message={t('app.crash.message')}
          action={{ label: t('app.crash.restart'), onPress: onRestart }}
        />
      </ScrollBody>
    </Screen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError?.(error);
  }

  private restartApp = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}
