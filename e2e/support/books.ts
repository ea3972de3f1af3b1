import { execFileSync } from 'node:child_process';
import { closeSync, existsSync, openSync, writeFileSync } from 'node:fs';
import { exported, testMill } from '../../packages/core/test/testMill';

process.env.TZ = 'Asia/Kolkata';

/** Writes a backup of books that `play` makes, and returns its path. */
export async function backupOf(file, play) {
  const mill = await testMill();
  await play(mill);
  writeFileSync(file, await exported(mill.owner.books));
  return file;
}

/** An independent program that makes test books and adds them up slowly and exactly. The tests that need it skip without it. */
const REFERENCE = process.env.REFERENCE_BOOKS;

export const hasReference = !!REFERENCE && existsSync(REFERENCE);

export function referenceFile(file, ...options) {
  const output = openSync(file, 'w');
  execFileSync('python3', [REFERENCE, ...options.map(String)], { stdio: ['ignore', output, 'inherit'] });
  closeSync(output);
  return file;
}

export function jsonLines(program, options, zone = 'Asia/Kolkata') {
  const text = execFileSync(program, options, {
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
  return text
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

export const referenceLines = (options, zone = undefined) => jsonLines('python3', [REFERENCE, ...options], zone);
