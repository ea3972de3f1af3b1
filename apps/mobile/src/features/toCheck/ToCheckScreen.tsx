import { listToCheck, type Books } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { attempt } from '../../components/questions';
import { useBooks } from '../../data/books';
import { queryKeys } from '../../data/queryKeys';
import { useRead } from '../../data/useRead';
import { ToCheckItem } from './ToCheckItem';

/** The next item slides into a settled one's place. A second tap that lands this soon was not meant for it. */
const SECOND_TAP_MS = 600;

/** Everything that may be wrong in the books, for the Owner to settle. */
export function ToCheckScreen() {
  const books = useBooks();
  const [isSettling, setIsSettling] = useState(false);
  async function settle(work: (books: Books) => Promise<void>) {
    setIsSettling(true);
    await attempt(() => work(books));
    setTimeout(() => setIsSettling(false), SECOND_TAP_MS);
  }
  return (
    <Page>
      <Loaded query={useRead([queryKeys.toCheck(), listToCheck])}>
        {(items) =>
          items.length ? (
            items.map((item) => <ToCheckItem key={item.id} item={item} settle={isSettling ? undefined : settle} />)
          ) : (
            <Notice icon="check-circle-outline" title={t('toCheck.none')} body={t('toCheck.noneBody')} />
          )
        }
      </Loaded>
    </Page>
  );
}
