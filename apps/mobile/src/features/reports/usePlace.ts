import { dateOf, stepPeriod, type Day, type Period } from '@mill/core';
import { useState } from 'react';

interface Place {
  unit: Period['unit'];
  /** With none, the screen follows today past midnight. */
  day?: Day;
  /** The day of the month that the month arrows aim for, which a short or running month may lack. */
  wantedDate?: number;
}

/** Which day or month Reports is on, and the ways to move. */
export function usePlace(today: Day) {
  const [place, setPlace] = useState<Place>({ unit: 'day' });
  const period: Period = { unit: place.unit, day: place.day && place.day < today ? place.day : today };
  const wantedDate = place.wantedDate ?? dateOf(period.day);
  const show = ({ unit, day }: Period, keptDate?: number) =>
    setPlace({ unit, day: day < today ? day : undefined, wantedDate: keptDate });
  const stepped = (count: number) => stepPeriod(period, count, today, wantedDate);
  return {
    period,
    show,
    step: (count: number) => show(stepped(count), period.unit === 'month' ? wantedDate : undefined),
    setUnit: (unit: Period['unit']) => setPlace({ ...place, unit }),
  };
}
