import { MINUTE_MS, setZoneOffsets, type ZoneOffsets } from '@mill/core';
import { deviceTimeZone } from './device';

// Hermes's Date stays in the zone that the app started in. Its Intl asks the system, so it takes over after a change.

let followedZone = deviceTimeZone();

export const followedTimeZone = () => followedZone;

/** Reads "1/31/2026, 8:05 PM" as if it were UTC. An iPhone that is set to 24 hours may leave out the PM. */
function readClockFace(text: string): number {
  const [month, day, year, hour, minute] = text.match(/\d+/g)!.map(Number) as [number, number, number, number, number];
  const halfOfDay = /[AP]M/.exec(text)?.[0];
  const hourOfDay = halfOfDay ? (hour % 12) + (halfOfDay === 'PM' ? 12 : 0) : hour;
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}

function systemZoneOffsets(): ZoneOffsets {
  // The zone is not named, because Hermes on iOS refuses some of the names that the system itself gives.
  const clock = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (instant) => readClockFace(clock.format(instant)) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Has core cut days in the zone that the phone is in now. Returns whether that is a new one. */
export function followTimeZone(): boolean {
  const zone = deviceTimeZone();
  if (zone === followedZone) return false;
  followedZone = zone;
  setZoneOffsets(systemZoneOffsets());
  return true;
}
