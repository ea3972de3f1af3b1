import { plainCharacters, type CustomerLine } from '@mill/core';
import { t } from 'i18next';
import { dotted } from './describe';

const PHONE_END_DIGITS = 4;
const NOTE_START_CHARACTERS = 30;

function startOf(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  return characters.length > NOTE_START_CHARACTERS ? `${characters.slice(0, NOTE_START_CHARACTERS).join('')}…` : note;
}

/** The village, and where the name repeats, the end of the phone number and the start of the note. */
export function tellApart({
  village,
  phone,
  notes,
  isNamesake,
}: Pick<CustomerLine, 'village' | 'phone' | 'notes' | 'isNamesake'>) {
  if (!isNamesake) return village ?? '';
  const digits = plainCharacters(phone ?? '')
    .replace(/\D/g, '')
    .slice(-PHONE_END_DIGITS);
  return dotted(village, digits && t('customers.phoneEnd', { digits }), notes && startOf(notes));
}
