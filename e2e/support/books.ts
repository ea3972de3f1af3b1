import { writeFileSync } from 'node:fs';
import { exported, testMill } from '../../packages/core/test/testMill';

process.env.TZ = 'Asia/Kolkata';

/** Writes a backup of books that `play` makes, and returns its path. */
export async function backupOf(file, play) {
  const mill = await testMill();
  await play(mill);
  writeFileSync(file, await exported(mill.owner.books));
  return file;
}
