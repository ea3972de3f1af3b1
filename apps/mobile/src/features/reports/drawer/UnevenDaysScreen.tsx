import { formatMoney, readDrawerMonth } from '@mill/core';
import { t } from 'i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { queryKeys } from '../../../data/queryKeys';
import { useRead } from '../../../data/useRead';
import { formatPeriod, formatWeekday } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import type { ScreenProps } from '../../../navigation/routes';
import { ListTotal } from '../ListTotal';
import { describeMonthOver, describeOver, toneOfOver } from './drawerWords';

/** The days of a month that were short or over, under their sum. */
export function UnevenDaysScreen({ route: { params }, navigation }: ScreenProps<'UnevenDays'>) {
  const { period } = params;
  const month = useRead([queryKeys.drawerMonth(period.day), (books) => readDrawerMonth(books, period.day)]);
  return (
    <Page>
      <Loaded query={month}>
        {(drawer) => (
          <>
            <ListTotal label={formatPeriod(period)} value={describeMonthOver(drawer)} />
            {drawer.unevenDays.length ? (
              <Card>
                {drawer.unevenDays.map(({ day, countedPaise, overPaise, isRestated }) => (
                  <ListRow
                    key={day}
                    icon={overPaise < 0 ? 'cash-minus' : 'cash-plus'}
                    tint="muted"
                    title={formatWeekday(day)}
                    subtitle={dotted(
                      t('drawer.month.counted', { amount: formatMoney(countedPaise) }),
                      isRestated && t('drawer.month.restated'),
                    )}
                    figure={describeOver(overPaise)}
                    figureTone={toneOfOver(overPaise)}
                    onPress={() => navigation.push('CloseDay', { day })}
                  />
                ))}
              </Card>
            ) : (
              <Notice icon="check" title={t('drawer.month.none')} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
