import { ORDER_STATUSES, type Day, type OrderFilter } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Button, TileButton } from '../../components/Button';
import { Chip, Chips } from '../../components/Choices';
import { SearchBox } from '../../components/Input';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { formatDate } from '../../i18n/dates';
import { View } from '../../native/elements';
import { DayButton } from '../../shared/days/dayFields';

interface Days {
  first?: Day;
  last?: Day;
}

export interface Filters {
  search: string;
  status: OrderFilter['status'];
  days: Days;
}

interface FiltersProps extends Omit<Filters, 'search'> {
  onChange(changes: Partial<Filters>): void;
}

interface EveryFilterProps extends FiltersProps {
  onPressInStatus(status: Filters['status']): unknown;
}

const STATUSES: Filters['status'][] = [undefined, 'open', ...ORDER_STATUSES];

function DaysFilter({ days: { first, last }, onChange }: { days: Days; onChange(days: Days): void }) {
  // Picking an end beyond the other moves that one too, so the range is never backwards.
  return (
    <View style={layout.wrap}>
      <DayButton
        label={t('orders.from')}
        day={first}
        text={first ? formatDate(first) : t('orders.from')}
        onPick={(day) => onChange({ first: day, last: last && last < day ? day : last })}
      />
      <DayButton
        label={t('orders.to')}
        day={last}
        text={last ? formatDate(last) : t('orders.to')}
        onPick={(day) => onChange({ first: first && first > day ? day : first, last: day })}
      />
      {!!(first ?? last) && (
        <Button kind="plain" icon="close" label={t('orders.anyDate')} onPress={() => onChange({})} />
      )}
    </View>
  );
}

function EveryFilter({ status, days, onChange, onPressInStatus }: EveryFilterProps) {
  return (
    <>
      <Chips
        label={t('common.show')}
        value={status}
        onChange={(status) => onChange({ status })}
        onPressIn={onPressInStatus}
        options={STATUSES.map((value) => ({ value, label: t(`statuses.${value ?? 'all'}`) }))}
      />
      <DaysFilter days={days} onChange={(days) => onChange({ days })} />
    </>
  );
}

function describeDays({ first, last }: Days): string | undefined {
  if (first && last) return t('orders.between', { first: formatDate(first), last: formatDate(last) });
  if (first) return t('orders.since', { first: formatDate(first) });
  if (last) return t('orders.upTo', { last: formatDate(last) });
}

/** A filter that is on stays in sight, or the list would seem to have lost orders. A tap takes it off. */
function FiltersInUse({ status, days, onChange }: FiltersProps) {
  const daysText = describeDays(days);
  if (!status && !daysText) return null;
  return (
    <View style={layout.wrap}>
      {status && <Chip icon="close" label={t(`statuses.${status}`)} onPress={() => onChange({ status: undefined })} />}
      {daysText && <Chip icon="close" label={daysText} onPress={() => onChange({ days: {} })} />}
    </View>
  );
}

/** One line, until it is opened. */
export function OrderFilters({ search, status, days, onChange, onPressInStatus }: EveryFilterProps & Filters) {
  const { starts } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <View style={starts.column}>
          <SearchBox label={t('orders.search')} value={search} onChangeText={(search) => onChange({ search })} />
        </View>
        <TileButton
          icon={isOpen ? 'chevron-up' : 'filter-variant'}
          label={t(isOpen ? 'orders.hideFilter' : 'orders.filter')}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {isOpen ? (
        <EveryFilter {...{ status, days, onChange, onPressInStatus }} />
      ) : (
        <FiltersInUse {...{ status, days, onChange }} />
      )}
    </View>
  );
}
