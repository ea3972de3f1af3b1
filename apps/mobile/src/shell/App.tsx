import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { t } from 'i18next';
import { useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Gateway } from '../components/Gateway';
import { useAreIconsReady } from '../components/Icon';
import { Failure, Spinner } from '../components/Loaded';
import { queryClient } from '../data/queryClient';
import { layout } from '../design/layout';
import { ThemeProvider, useTheme } from '../design/theme';
import { BlockedNotice } from '../features/signIn/BlockedNotice';
import { ChooseMillScreen } from '../features/signIn/ChooseMillScreen';
import { lock } from '../session/pin';
import { resumeSession, startOnce } from '../session/session';
import { useSessionState } from '../session/sessionState';
import { SignInScreen } from '../shared/signIn/SignInScreen';
import { CrashGuard } from './CrashGuard';
import { InLanguage } from './InLanguage';
import { OpenBooks } from './OpenBooks';

function Stage() {
  const state = useSessionState();
  switch (state.stage) {
    case 'open':
      return <OpenBooks session={state} />;
    case 'signedOut':
      return <SignInScreen notice={state.notice} />;
    case 'needsMill':
      return <ChooseMillScreen {...state} />;
    default:
      return (
        <Gateway title={t('appName')}>
          {state.stage === 'starting' && <Spinner />}
          {state.stage === 'blocked' && <BlockedNotice reason={state.reason} />}
          {state.stage === 'failed' && <Failure error={state.error} onRetry={resumeSession} />}
        </Gateway>
      );
  }
}

/** Keeps every screen clear of the keyboard and the home bar. Headers keep clear of the status bar themselves. */
function Frame() {
  const { grounds } = useTheme();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={[layout.fill, grounds.background]}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <InLanguage>
          <CrashGuard>
            <Stage />
          </CrashGuard>
        </InLanguage>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export function App() {
  useEffect(() => {
    startOnce();
    // To the user, the next mount is the app opening.
    return lock;
  }, []);
  if (!useAreIconsReady()) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <QueryClientProvider client={queryClient}>
          <Frame />
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
