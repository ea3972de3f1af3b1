import type { Entry, Period } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Section } from '../../../components/Card';
import { useNavigator } from '../../../navigation/routes';
import { EntryRow } from '../../../shared/entries/EntryRow';

/** A busy day has hundreds of entries, which would bury the buttons under them. */
const ENTRIES_SHOWN = 12;

export function DayBook({ period, entries }: { period: Period; entries: Entry[] }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const title = t('reports.entries');
  if (!entries.length) return null;
  return (
    <Section title={title}>
      <Card>
        {entries.slice(0, ENTRIES_SHOWN).map((entry, place) => (
          <EntryRow key={place} entry={entry} showsDate={false} />
        ))}
      </Card>
      {entries.length > ENTRIES_SHOWN && (
        <Button
          kind="plain"
          icon="format-list-bulleted"
          label={t('reports.allEntries')}
          onPress={() => navigator.push('FigureEntries', { period, figure: { name: 'everything' }, title })}
        />
      )}
    </Section>
  );
}
