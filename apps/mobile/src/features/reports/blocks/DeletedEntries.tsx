import type { Period } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useNavigator } from '../../../navigation/routes';

/** The way to a deleted expense, which is in no customer's ledger. */
export function DeletedEntries({ period }: { period: Period }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const title = t('reports.deletedEntries');
  const open = () =>
    navigator.push('FigureEntries', { period, figure: { name: 'everything', deleted: 'only' }, title });
  return (
    <Card>
      <ListRow icon="delete-outline" tint="muted" title={title} onPress={open} />
    </Card>
  );
}
