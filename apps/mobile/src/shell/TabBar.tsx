import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import { View } from '../native/elements';
import type { TabRoutes } from '../navigation/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-outline',
  Customers: 'account-group-outline',
  Orders: 'sack-outline',
  Reports: 'chart-box-outline',
};

/** Long enough for the screen before to be read and drawn on a slow phone. */
const DRAW_AHEAD_EVERY_MS = 700;

/** Draws the tabs after the first, one at a time and out of sight, so that a tap on one has only to show it. */
function useDrawAhead(names: string[], navigation: BottomTabBarProps['navigation']): void {
  const [drawnCount, setDrawnCount] = useState(1);
  const next = names[drawnCount];
  // It would hold up typing in a form.
  const isCovered = !useIsFocused();
  useEffect(() => {
    if (!next || isCovered) return;
    const timer = setTimeout(() => {
      navigation.preload(next);
      setDrawnCount((count) => count + 1);
    }, DRAW_AHEAD_EVERY_MS);
    return () => clearTimeout(timer);
  }, [next, isCovered, navigation]);
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  useDrawAhead(state.routeNames, navigation);
  const { grounds, edges, pageWidth } = useTheme();
  const labelOf = (name: string) => t(`titles.${name as keyof TabRoutes}`);
  // In large text, every label shrinks as far as the longest must.
  const widthPerLetter =
    pageWidth / state.routeNames.length / Math.max(...state.routeNames.map((name) => labelOf(name).length));
  return (
    <View role="tablist" style={[styles.bar, grounds.surface, edges.border]}>
      {state.routeNames.map((route, index) => {
        const name = route as keyof TabRoutes;
        const isActive = index === state.index;
        const tone = isActive ? 'primary' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && grounds.primaryTint]}>
              <Icon name={ICONS[name]} tone={tone} />
            </View>
            <Text variant="caption" tone={tone} fit={widthPerLetter * labelOf(name).length}>
              {labelOf(name)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', minHeight: size.tabBar, borderTopWidth: size.line },
  tab: { alignItems: 'center', flex: 1, maxWidth: size.page / 4, paddingTop: space.xs, paddingBottom: space.xxs },
  pill: { ...layout.centered, width: size.tabPill, paddingVertical: space.xxs, borderRadius: radius.pill },
});
