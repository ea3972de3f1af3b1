import dayjs from 'dayjs';
import { t } from 'i18next';

function partOfDay(hour: number) {
  if (hour < 4) return 'smallHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Gives dayjs the catalogue's names. Its own Hindi has "AM" and "PM", and months cut short with a dot. */
export function followCalendar(language: string): void {
  const namesOf = (list: 'months' | 'monthsShort' | 'weekdaysShort') => t(`calendar.${list}`).split(', ');
  const locale = {
    ...dayjs.Ls.en!,
    name: language,
    months: namesOf('months'),
    monthsShort: namesOf('monthsShort'),
    weekdaysShort: namesOf('weekdaysShort'),
    meridiem: (hour: number) => t(`calendar.partsOfDay.${partOfDay(hour)}`),
  };
  dayjs.locale(locale);
}
