import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Text } from '../components/Text';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { size, space } from '../design/tokens';
import { SyncBadge } from '../features/sync/SyncBadge';

interface HeaderProps {
  title: string;
  onBack?(): void;
  /** Given on the tabs, which also show the sync badge. */
  onSettings?(): void;
}

export function Header({ title, onBack, onSettings }: HeaderProps) {
  const { t } = useTranslation();
  const { colors, pageWidth } = useTheme();
  const titleWidth = onSettings ? pageWidth / 2 - space.xxl : pageWidth - size.header;
  return (
    <View style={{ backgroundColor: colors.header, paddingTop: useSafeAreaInsets().top }}>
      <View style={[styles.bar, !onBack && styles.withoutBack]}>
        {onBack && <IconButton icon="arrow-left" tone="onHeader" label={t('common.back')} onPress={onBack} />}
        <Text role="heading" variant="section" tone="onHeader" fit={titleWidth} style={layout.fill}>
          {title}
        </Text>
        {onSettings && <SyncBadge />}
        {onSettings && (
          <IconButton icon="cog-outline" tone="onHeader" label={t('titles.Settings')} onPress={onSettings} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    gap: space.xxs,
    minHeight: size.header,
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    padding: space.xxs,
  },
  withoutBack: { paddingLeft: space.md },
});
