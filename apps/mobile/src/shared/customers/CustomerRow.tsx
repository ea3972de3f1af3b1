import { formatMoney, type CustomerLine } from '@mill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useCustomer } from '../../data/queries';
import { size } from '../../design/tokens';
import { dotted } from '../../i18n/describe';
import { useNavigator } from '../../navigation/routes';

/** Opens the customer, unless it is told what else to do. */
export const CustomerRow = memo(function CustomerRow({
  customer,
  onPress,
}: {
  customer: CustomerLine;
  onPress?(): void;
}) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id, name, village, balancePaise, standing } = customer;
  return (
    <ListRow
      icon="account-outline"
      tint={standing === 'active' ? 'primary' : 'muted'}
      title={name || t('customers.unknown')}
      subtitle={dotted(village, standing !== 'active' && t(`standings.${standing}`))}
      figure={formatMoney(Math.abs(balancePaise))}
      figureTone={balancePaise > 0 ? 'accent' : balancePaise < 0 ? 'primary' : 'muted'}
      underFigure={balancePaise ? t(balancePaise > 0 ? 'balance.owes' : 'balance.advance') : undefined}
      onPress={onPress ?? (() => navigator.push('Customer', { id }))}
    />
  );
});

export const customerRow = (customer: CustomerLine) => <CustomerRow customer={customer} />;

/** One customer's row by itself, with their balance as it stands. */
export function CustomerCard({ id, onPress }: { id: string; onPress?(): void }) {
  const { data, isPending } = useCustomer(id);
  return (
    <Card style={{ minHeight: size.row }}>
      {!isPending && (
        <CustomerRow
          customer={{ id, name: '', village: null, balancePaise: 0, standing: 'active', ...data }}
          onPress={onPress}
        />
      )}
    </Card>
  );
}
