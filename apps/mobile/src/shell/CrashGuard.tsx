import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { Button } from '../components/Button';
import { Gateway } from '../components/Gateway';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { queryClient } from '../data/queryClient';
import { useNavigator } from '../navigation/routes';

/** A cached answer may be what crashed the screen, and would do so again before it was refreshed. */
const forgetUnusedAnswers = () => queryClient.removeQueries({ type: 'inactive' });

function CrashNotice({ onBack }: { onBack?(): void }) {
  const { resetBoundary } = useErrorBoundary();
  return (
    <Page>
      <Notice icon="alert-circle-outline" tint="danger" title={t('errors.crashed')} body={t('errors.crashedBody')} />
      <Button icon="refresh" label={t('common.retry')} onPress={resetBoundary} />
      {onBack && <Button icon="arrow-left" kind="tinted" label={t('common.goBack')} onPress={onBack} />}
    </Page>
  );
}

function CrashedScreen() {
  const navigator = useNavigator();
  return <CrashNotice onBack={navigator.canGoBack() ? navigator.goBack : undefined} />;
}

/** A crash takes only its own screen, and leaves the header and the tabs. */
export function ScreenGuard({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashedScreen} onReset={forgetUnusedAnswers}>
      {children}
    </ErrorBoundary>
  );
}

/** For a crash outside the screens. */
export function CrashGuard({ children }: { children: ReactNode }) {
  const notice = (
    <Gateway title={t('appName')}>
      <CrashNotice />
    </Gateway>
  );
  return (
    <ErrorBoundary fallback={notice} onReset={forgetUnusedAnswers}>
      {children}
    </ErrorBoundary>
  );
}
