import { ApiError, plainCharacters } from '@mill/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

export const isEmail = (contact: string) => contact.includes('@');

/** One spelling for each phone number and e-mail. A number with no country code is Indian. */
export function readContact(typed: string): string {
  const text = plainCharacters(typed).trim();
  if (isEmail(text)) {
    if (z.email().max(254).safeParse(text).success) return text.toLowerCase();
  } else {
    const phone = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
    if (phone?.isValid()) return phone.number;
  }
  throw new ApiError('bad_contact', 'That is not a phone number or an e-mail address.');
}
