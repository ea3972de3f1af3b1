import { readHistory, type EntryTable } from '@mill/core';
import { t } from 'i18next';
import { Fragment } from 'react';
import { Card, Rule, Section } from '../../components/Card';
import { Text } from '../../components/Text';
import { queryKeys } from '../../data/queryKeys';
import { query, useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { formatDateTime } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { View } from '../../native/elements';
import { describeChange } from './changeWords';

export const historyQuery = (table: EntryTable, id: string) =>
  query(queryKeys.history(table, id), (books) => readHistory(books, table, id));

/** Who changed or deleted an entry, when, and what it was before. Absent for one that was never changed. */
export function EntryHistory({ table, id }: { table: EntryTable; id: string }) {
  const { data: history = [] } = useRead(historyQuery(table, id));
  const changes = history
    .map((change) => ({ ...change, lines: describeChange(change) }))
    .filter(({ lines }) => lines.length);
  if (!changes.length) return null;
  return (
    <Section title={t('history.title')}>
      <Card>
        {changes.map(({ at, by, byName, lines }, index) => {
          const who = by && t('entry.by', { name: byName ?? t('members.unknown') });
          const when = dotted(formatDateTime(at), who);
          return (
            <Fragment key={`${at} ${by}`}>
              {index > 0 && <Rule />}
              <View
                accessible
                role="group"
                aria-label={[...lines, when].join(', ')}
                style={[layout.padded, layout.tight]}
              >
                {lines.map((line) => (
                  <Text key={line} variant="strong">
                    {line}
                  </Text>
                ))}
                <Text variant="caption" tone="muted">
                  {when}
                </Text>
              </View>
            </Fragment>
          );
        })}
      </Card>
    </Section>
  );
}
