import { readHistory, type EntryTable } from '@mill/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Rule, Section } from '../../components/Card';
import { Text } from '../../components/Text';
import { useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { layout } from '../../design/layout';
import { formatDateTime } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { describeChange } from './changeWords';

/** Who changed or deleted an entry, when, and what it was before. Absent for one that was never changed. */
export function EntryHistory({ table, id }: { table: EntryTable; id: string }) {
  const { t } = useTranslation();
  const { data: history = [] } = useRead(queryKeys.history(table, id), (books) => readHistory(books, table, id));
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
