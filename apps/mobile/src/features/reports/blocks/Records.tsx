import type { Period } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useBooks } from '../../../data/books';
import { layout } from '../../../design/layout';
import { useTheme } from '../../../design/theme';
import { size, space } from '../../../design/tokens';
import { exportAndShare } from '../../../shared/backup/backupActions';
import { useOpenEntries } from '../useFigure';

function Tile({ icon, label, ...presses }: Pick<ButtonProps, 'icon' | 'label' | 'onPress' | 'onPressIn'>) {
  const { textScale } = useTheme();
  return (
    <Tappable {...presses} style={[styles.tile, { flexBasis: size.header * textScale }]}>
      <Icon name={icon} tone="primary" />
      <Text variant="caption" tone="primary" isCentered>
        {label}
      </Text>
    </Tappable>
  );
}

/** The books themselves: to read here, to give the accountant, or to keep safe. */
export function Records({ period, onOpenAccountant }: { period: Period; onOpenAccountant(): void }) {
  const books = useBooks();
  const open = useOpenEntries(period);
  const entries = t(`reports.${period.unit}.entries`);
  return (
    <Card style={styles.tiles}>
      <Tile icon="format-list-bulleted" label={entries} {...open({ name: 'everything' }, entries)} />
      <Tile icon="file-table-outline" label={t('accountant.title')} onPress={onOpenAccountant} />
      <Tile icon="export-variant" label={t('backup.export')} onPress={() => exportAndShare(books)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { ...layout.tight, flexGrow: 1, alignItems: 'center', paddingVertical: space.xs, paddingHorizontal: space.xxs },
});
