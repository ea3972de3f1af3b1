import { SPAN_UNITS, spanAround, writeBalancesCsv, writeEntriesCsv, type Books, type Day, type Span } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Choices';
import { Page } from '../../components/Page';
import { withProgress } from '../../components/progress';
import { attempt } from '../../components/questions';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { formatDate, formatPeriod } from '../../i18n/dates';
import { shareFile } from '../../native/shareFile';
import type { ScreenProps } from '../../navigation/routes';

const WRITERS = { entries: writeEntriesCsv, balances: writeBalancesCsv };
const KINDS = ['entries', 'balances'] as const;

function share(books: Books, kind: keyof typeof WRITERS, span: Span): Promise<void> {
  return attempt(() =>
    withProgress(t('accountant.writing'), (report) =>
      shareFile(kind, `flour-mill-${kind}-${span.name}.csv`, (write) => WRITERS[kind](books, span, write, report)),
    ),
  );
}

function labelOf(day: Day, unit: Span['unit']): string {
  if (unit !== 'year') return formatPeriod({ unit, day });
  const [first, last] = spanAround(day, unit).name.split('-') as [string, string];
  return t('accountant.year', { first, last });
}

export function AccountantScreen({ route: { params } }: ScreenProps<'Accountant'>) {
  const books = useBooks();
  const today = useToday();
  const { day } = params.period;
  const [unit, setUnit] = useState<Span['unit']>(params.period.unit);
  const span = spanAround(day, unit);
  const balancesDay = span.days.includes(today) ? today : span.days[span.days.length - 1]!;
  return (
    <Page>
      <Chips
        label={t('accountant.span')}
        value={unit}
        onChange={setUnit}
        options={SPAN_UNITS.map((value) => ({ value, label: labelOf(day, value) }))}
      />
      {KINDS.map((kind) => (
        <Card key={kind} style={layout.padded}>
          <Text role="heading" variant="section" fit>
            {t(`accountant.${kind}.title`)}
          </Text>
          <Text tone="muted">{t(`accountant.${kind}.body`, { date: formatDate(balancesDay) })}</Text>
          <Button
            kind={kind === 'entries' ? 'main' : 'tinted'}
            icon="share-variant-outline"
            label={t(`accountant.${kind}.share`)}
            onPress={() => share(books, kind, span)}
          />
        </Card>
      ))}
      <Text variant="caption" tone="muted">
        {t('accountant.body')}
      </Text>
    </Page>
  );
}
