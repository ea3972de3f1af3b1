import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';

const FIRST_ROWS = 10;

/** A whole day's entries can follow a count, and drawing them all would make the screen slow to open. */
export function FirstRows({ children: rows }: { children: ReactElement[] }) {
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || rows.length <= FIRST_ROWS) return rows;
  return (
    <>
      {rows.slice(0, FIRST_ROWS)}
      <Button
        kind="plain"
        icon="chevron-down"
        label={t('drawer.showAll', { number: rows.length })}
        onPress={() => setShowsAll(true)}
      />
    </>
  );
}
