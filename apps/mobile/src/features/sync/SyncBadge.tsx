import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { radius, size, space } from '../../design/tokens';
import { View } from '../../native/elements';
import { useNavigator } from '../../navigation/routes';
import { useSyncStatus } from '../../session/syncRunner';
import { badgeOf } from '../../shared/sync/syncWords';

export function SyncBadge() {
  const { edges, pageWidth } = useTheme();
  const navigator = useNavigator();
  const { icon, label } = useSyncStatus(useShallow(badgeOf));
  return (
    <Tappable
      label={t('sync.badge', { state: label })}
      onPress={() => navigator.navigate('Sync')}
      style={styles.target}
    >
      <View style={[styles.pill, edges.onHeader]}>
        <Icon name={icon} tone="onHeader" scale="small" />
        <Text variant="caption" tone="onHeader" fit={pageWidth / 5} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '42%' },
  pill: {
    ...layout.row,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: size.line,
    borderRadius: radius.large,
  },
});
