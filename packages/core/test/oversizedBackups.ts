import { appendFileSync, writeFileSync } from 'node:fs';

const MB = 1024 ** 2;

/** Each is `opening`, then `sizeMb` of `repeated`. Its refusal must have the `words`. */
export const OVERSIZED = [
  ['10 MB of [', '', '[', 10, 'nested more than 20 levels deep'],
  ['one 30 MB row', '{"notes":[', '{},', 30, 'larger than the limit of 1 MB'],
  ['one 300 MB string', '{"notes":"', 'a', 300, 'larger than the limit of 1 MB'],
].map(([name, opening, repeated, sizeMb, words]) => ({ name, opening, repeated, sizeMb, words }));

/** The start of a real backup, with the oversized thing as its first customer. */
export function writeOversized(file, backupText, { opening, repeated, sizeMb }) {
  const start = /^.*?"customers":\[/s.exec(backupText)[0];
  writeFileSync(file, start + opening);
  const oneMb = repeated.repeat(Math.ceil(MB / repeated.length));
  for (let writtenMb = 0; writtenMb < sizeMb; writtenMb++) appendFileSync(file, oneMb);
  return file;
}
