import { formatMoney, type DrawerDay, type DrawerMonth, type Summary } from '@mill/core';
import { t } from 'i18next';
import { dotted } from '../../../i18n/describe';
import {
  describeExpected,
  describeMonthOver,
  describeMorning,
  describeOver,
  describeUnevenDay,
  flowLines,
  monthFlowsOf,
} from './drawerWords';

const line = ({ label, value }: { label: string; value: string }): string => t('reports.text.line', { label, value });

const moneyLine = (label: string, paise: number) => line({ label, value: formatMoney(paise) });

function dayLines(drawer: DrawerDay): string[] {
  const { flows, count, leftPaise } = drawer;
  const morning = describeMorning(drawer);
  const lines = [
    line({ label: t('drawer.kinds.morning'), value: dotted(morning.value, morning.note) }),
    ...flowLines(flows, ['cashIn', 'cashOut']).map(line),
    line(describeExpected(drawer)),
  ];
  if (!count) return lines;
  lines.push(moneyLine(t('drawer.kinds.count'), count.paise));
  if (count.overPaise !== null) lines.push(describeOver(count.overPaise));
  if (count.isCashChanged) lines.push(t('drawer.changed'));
  const after = flowLines(count.after).map(line);
  return after.length ? [...lines, t('drawer.sides.after'), ...after, moneyLine(t('drawer.left'), leftPaise!)] : lines;
}

function monthLines(byMethod: Summary['byMethod'], drawer: DrawerMonth): string[] {
  const lines = flowLines(monthFlowsOf(byMethod, drawer), ['cashIn', 'cashOut']).map(line);
  if (!drawer.checkedDays) return lines;
  const sum = line({ label: t('drawer.month.uneven'), value: describeMonthOver(drawer) });
  return [...lines, sum, ...drawer.unevenDays.map(describeUnevenDay)];
}

/** The drawer's paragraph of the shared summary. */
export const drawerLines = ({ drawer, byMethod }: Summary): string[] =>
  drawer.unit === 'day' ? dayLines(drawer) : monthLines(byMethod, drawer);
