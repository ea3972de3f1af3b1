import { plainCharacters } from '../text';

/** A name or a phone number, then the bank's handle. The handle has no dot, which tells it from an e-mail address. */
const UPI_ID = /^[a-z\d][a-z\d._-]+@[a-z][a-z\d]+$/;
/** The link in a payment QR code. */
const PAYEE_IN_LINK = /^upi:\/\/pay\?(?:.*&)?pa=([^&]*)/;

/** The one UPI ID in what was typed or pasted, such as "My UPI ID: Hari@okaxis." or a upi://pay link. Null if there is none. */
export function readUpiId(typed: string): string | null {
  const text = plainCharacters(typed).trim().toLowerCase();
  const payee = PAYEE_IN_LINK.exec(text)?.[1]?.replace('%40', '@');
  const joined = (payee ?? text).replace(/\s*@\s*/g, '@');
  // Only a label may come first. The last word of "98765 43210@ybl" is someone else's ID.
  const id = joined.replace(/^[^@]*:\s*|^[^@]*\bupi id(?: is)?\s+/, '').replace(/^["'“‘*(]+|["'”’*).,।]+$/g, '');
  return UPI_ID.test(id) ? id : null;
}
