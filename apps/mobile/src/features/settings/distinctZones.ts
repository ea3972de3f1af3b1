/** Browsers still report these zones by their old names, and phones by the new. */
const RENAMED: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Dacca': 'Asia/Dhaka',
  'Asia/Katmandu': 'Asia/Kathmandu',
};

const currentName = (zone: string) => RENAMED[zone] ?? zone;

/** The mill's zone, and the phone's if that is really another. */
export const distinctZones = (millZone: string, phoneZone: string): string[] =>
  currentName(millZone) === currentName(phoneZone) ? [millZone] : [millZone, phoneZone];
