import { formatMoney, type DrawerKind, type DrawerRecord } from '@mill/core';
import { t } from 'i18next';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatShortDate, formatShortDateTime } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import { useOpenRecord } from './useOpenRecord';

export const RECORD_ICONS: Record<DrawerKind, IconName> = {
  morning: 'weather-sunset-up',
  count: 'cash-check',
  takenHome: 'home-export-outline',
  putIn: 'cash-plus',
};

export function RecordRow({ record, isReplaced }: { record: DrawerRecord; isReplaced?: boolean }) {
  const open = useOpenRecord();
  const { kind, amountPaise, madeAt, dayOnly, note, deleted, history } = record;
  const firstPaise = (history?.find(({ field }) => field === 'amountPaise')?.value ?? amountPaise) as number;
  return (
    <ListRow
      icon={deleted ? 'delete-outline' : RECORD_ICONS[kind]}
      tint="muted"
      title={t(`drawer.kinds.${kind}`)}
      subtitle={dotted(
        dayOnly ? formatShortDate(madeAt) : formatShortDateTime(madeAt),
        note,
        firstPaise !== amountPaise && t('drawer.was', { amount: formatMoney(firstPaise) }),
        deleted ? t('drawer.since.deleted') : isReplaced && t('drawer.replaced'),
      )}
      figure={formatMoney(amountPaise)}
      isStruck={deleted || isReplaced}
      onPress={() => open(record)}
    />
  );
}
