import { create } from 'zustand';
import { followedTimeZone } from '../native/timeZone';
import { isAnyFormOpen } from './form/openForms';

/** A key for whatever shows times. Their words are remembered by the instant alone, so a new zone must draw them afresh. */
export const useShownZone = create(followedTimeZone);

/** Does nothing while a form is open, which would lose what was typed. */
export function showZone(zone: ReturnType<typeof followedTimeZone>): void {
  if (!isAnyFormOpen()) useShownZone.setState(zone, true);
}
