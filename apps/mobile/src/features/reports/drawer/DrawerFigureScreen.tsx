import {
  formatMoney,
  listDrawerFigure,
  readDrawerFigure,
  type DrawerRecord,
  type Entry,
  type EntryPlace,
} from '@mill/core';
import { t } from 'i18next';
import { Notice } from '../../../components/Notice';
import { queryKeys } from '../../../data/queryKeys';
import { usePages } from '../../../data/usePages';
import { useRead } from '../../../data/useRead';
import { formatPeriod } from '../../../i18n/dates';
import type { ScreenProps } from '../../../navigation/routes';
import { EntryRow } from '../../../shared/entries/EntryRow';
import { PagedList } from '../../../shared/PagedList';
import { ListTotal } from '../ListTotal';
import { RecordRow } from './RecordRow';

/** The entries behind one of the drawer's figures, under that figure as it stands now. */
export function DrawerFigureScreen({ route: { params: figure } }: ScreenProps<'DrawerFigure'>) {
  const { period, side } = figure;
  const totalPaise = useRead([queryKeys.drawerFigure(figure), (books) => readDrawerFigure(books, figure)]).data;
  const pages = usePages([
    queryKeys.drawerFigureList(figure),
    (books, after?: EntryPlace) => listDrawerFigure(books, figure, after),
  ]);
  const showsDate = period.unit === 'month';
  const row = (item: Entry | DrawerRecord) =>
    'table' in item ? <EntryRow entry={item} showsDate={showsDate} /> : <RecordRow record={item} />;
  const date = formatPeriod(period);
  return (
    <PagedList
      pages={pages}
      row={row}
      header={
        <ListTotal
          label={side ? t(`drawer.sides.${side}On`, { date }) : date}
          value={totalPaise === undefined ? undefined : formatMoney(totalPaise)}
        />
      }
      empty={<Notice icon="book-open-variant" title={t('drawer.nothingBehind')} />}
    />
  );
}
