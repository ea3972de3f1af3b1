import { formatMoney, isWalkIn, type CustomerLine } from '@mill/core';
import { t } from 'i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useCustomer } from '../../data/queries';
import { size } from '../../design/tokens';
import { customerNameOf } from '../../i18n/customerName';
import { dotted } from '../../i18n/describe';
import { tellApart } from '../../i18n/namesakes';
import { useLinkTo } from '../../navigation/links';

/** What a customer's row shows, wherever it stands. */
export function customerLooks(customer: CustomerLine) {
  const { id, name, balancePaise, standing } = customer;
  const side = balancePaise > 0 ? 'owes' : 'advance';
  const sideWords = t(isWalkIn(id) ? `customers.walkInSides.${side}` : `balance.${side}`);
  return {
    icon: isWalkIn(id) ? 'walk' : 'account-outline',
    tint: standing === 'active' ? 'primary' : 'muted',
    title: customerNameOf(id, name),
    subtitle: dotted(tellApart(customer), standing !== 'active' && t(`standings.${standing}`)),
    figure: formatMoney(Math.abs(balancePaise)),
    figureTone: balancePaise > 0 ? 'accent' : balancePaise < 0 ? 'primary' : 'muted',
    underFigure: balancePaise ? sideWords : undefined,
  } as const;
}

/** Opens the customer, unless it is told what else to do. */
export function CustomerRow({ customer, onPress }: { customer: CustomerLine; onPress?(): void }) {
  const linkTo = useLinkTo();
  return (
    <ListRow {...customerLooks(customer)} {...(onPress ? { onPress } : linkTo('Customer', { id: customer.id }))} />
  );
}

export const customerRow = (customer: CustomerLine) => <CustomerRow customer={customer} />;

interface CustomerCardProps {
  id: string;
  onPress?(): void;
}

/** With no figure: that would be other strangers' money. */
function WalkInRow({ id, onPress }: CustomerCardProps) {
  const linkTo = useLinkTo();
  return (
    <ListRow
      icon="walk"
      title={t('customers.walkIn')}
      subtitle={t('customers.walkInHint')}
      {...(onPress ? { onPress } : linkTo('Customer', { id }))}
    />
  );
}

function NamedRow({ id, onPress }: CustomerCardProps) {
  const { data, isPending } = useCustomer(id);
  const unknown = { id, name: '', village: null, balancePaise: 0, standing: 'active' } as const;
  return !isPending && <CustomerRow customer={data ?? unknown} onPress={onPress} />;
}

/** One customer's row by itself, with their balance as it stands. */
export function CustomerCard(props: CustomerCardProps) {
  return (
    <Card style={{ minHeight: size.row }}>
      {isWalkIn(props.id) ? <WalkInRow {...props} /> : <NamedRow {...props} />}
    </Card>
  );
}
