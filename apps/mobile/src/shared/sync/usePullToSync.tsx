import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../design/theme';
import { useSession } from '../../session/sessionState';

export function usePullToSync() {
  const { sync } = useSession();
  const { colors } = useTheme();
  const [isPulling, setIsPulling] = useState(false);
  const pull = () => {
    setIsPulling(true);
    void sync.syncNow().then(() => setIsPulling(false));
  };
  return <RefreshControl refreshing={isPulling} onRefresh={pull} colors={[colors.header]} tintColor={colors.primary} />;
}
