import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Spinner } from '../components/Loaded';
import { Overlays } from '../components/Overlays';
import { dismissQuestion } from '../components/questions';
import { BooksContext } from '../data/books';
import { useMidnightWatch } from '../data/today';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { EarlierBooksScreen } from '../features/pin/EarlierBooksScreen';
import { LockScreen } from '../features/pin/LockScreen';
import { PinSetupScreen } from '../features/pin/PinSetupScreen';
import { FirstSyncScreen } from '../features/sync/FirstSyncScreen';
import { CONCEALED } from '../native/concealed';
import { View } from '../native/elements';
import { findEarlierBooks, useOffer } from '../session/earlierBooks';
import { appPin, usePin } from '../session/pin';
import { OpenSessionContext, type OpenSession } from '../session/sessionState';
import { useSyncStatus } from '../session/syncRunner';
import { useIsAway } from '../session/timeAway';
import { Navigator } from './Navigator';

function SyncedBooks() {
  const { earlier, isShown } = useOffer();
  if (earlier === undefined) return <Spinner />;
  return earlier && isShown ? <EarlierBooksScreen key={earlier.fileName} earlier={earlier} /> : <Navigator />;
}

/** The books behind their PIN. Once open they stay mounted under the lock screen, so a half-typed form survives it. */
export function OpenBooks({ session }: { session: OpenSession }) {
  const { grounds } = useTheme();
  const hasPin = useStore(appPin.store, (security) => security !== null);
  const isLocked = usePin((pin) => pin.isLocked);
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);
  const isAway = useIsAway();
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  useMidnightWatch(session.books);
  useEffect(() => dismissQuestion, []);
  useEffect(() => {
    if (hasSynced) void findEarlierBooks(session);
  }, [session, hasSynced]);

  return (
    <OpenSessionContext value={session}>
      <BooksContext value={session.books}>
        {wasUnlocked && (
          <View aria-hidden={isLocked} collapsable={false} style={isLocked ? CONCEALED : layout.fill}>
            <Overlays>{hasSynced ? <SyncedBooks /> : <FirstSyncScreen />}</Overlays>
          </View>
        )}
        {isLocked && (hasPin ? <LockScreen /> : <PinSetupScreen />)}
        {isAway && <View testID="cover" style={[StyleSheet.absoluteFill, grounds.background]} />}
      </BooksContext>
    </OpenSessionContext>
  );
}
