import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CoveredContext } from '../components/Dialog';
import { ProgressDialog } from '../components/progress';
import { dismissQuestion, QuestionDialog } from '../components/questions';
import { Toast } from '../components/Toast';
import { useMidnightWatch } from '../data/today';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { LockScreen } from '../features/pin/LockScreen';
import { PinSetupScreen } from '../features/pin/PinSetupScreen';
import { FirstSyncScreen } from '../features/sync/FirstSyncScreen';
import { usePin } from '../session/pin';
import { OpenSessionContext, type OpenSession } from '../session/sessionState';
import { useSyncStatus } from '../session/syncRunner';
import { useRelock } from '../session/useRelock';
import { Navigator } from './Navigator';

/** The books behind their PIN. Once open they stay mounted under the lock screen, so a half-typed form survives it. */
export function OpenBooks({ session }: { session: OpenSession }) {
  const { colors } = useTheme();
  const hasPin = usePin((pin) => pin.security !== null);
  const isLocked = usePin((pin) => pin.isLocked);
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);
  const isAway = useRelock();
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  useMidnightWatch(session.books);
  useEffect(() => dismissQuestion, []);
  useEffect(() => {
    if (isLocked && wasUnlocked) Keyboard.dismiss();
  }, [isLocked, wasUnlocked]);

  return (
    <OpenSessionContext value={session}>
      {wasUnlocked && (
        <CoveredContext value={isLocked}>
          <View aria-hidden={isLocked} style={isLocked ? layout.hidden : layout.fill}>
            {hasSynced ? <Navigator /> : <FirstSyncScreen />}
            <Toast />
            <QuestionDialog />
            <ProgressDialog />
          </View>
        </CoveredContext>
      )}
      {isLocked && (hasPin ? <LockScreen /> : <PinSetupScreen />)}
      {isAway && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />}
    </OpenSessionContext>
  );
}
