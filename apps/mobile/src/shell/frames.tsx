import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../components/Button';
import { Header } from '../components/Header';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { SyncBadge } from '../features/sync/SyncBadge';
import { SkippedWhenCovered } from '../native/coveredScreens';
import { View } from '../native/elements';
import { useNavigator, type TabRoutes } from '../navigation/routes';
import { SetTitleContext } from '../navigation/screenTitle';
import { ScreenGuard } from './CrashGuard';

// The navigators are given no headers to draw. They would measure each one, and then draw every screen again.

/** A screen on the stack, under its title and the way back. */
export function StackFrame({ title, children }: { title: string; children: ReactNode }) {
  const navigator = useNavigator();
  const [ownTitle, setOwnTitle] = useState<string>();
  return (
    <SkippedWhenCovered>
      <View style={[layout.fill, useTheme().grounds.background]}>
        <Header title={ownTitle ?? title} onBack={navigator.goBack} />
        <SetTitleContext value={setOwnTitle}>
          <ScreenGuard>{children}</ScreenGuard>
        </SetTitleContext>
      </View>
    </SkippedWhenCovered>
  );
}

/** All the tabs, under one header. */
export function TabsFrame({ tab, children }: { tab: keyof TabRoutes; children: ReactNode }) {
  const navigator = useNavigator();
  return (
    <>
      <Header title={t(`titles.${tab}`)}>
        <SyncBadge />
        <IconButton
          icon="cog-outline"
          tone="onHeader"
          label={t('titles.Settings')}
          onPress={() => navigator.navigate('Settings')}
        />
      </Header>
      {children}
    </>
  );
}

/** A screen that has no header of its own. */
export const bareFrame = ({ children }: { children: ReactNode }) => (
  <SkippedWhenCovered>
    <ScreenGuard>{children}</ScreenGuard>
  </SkippedWhenCovered>
);
