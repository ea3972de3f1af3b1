import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { OVERSIZED, writeOversized } from '../../../packages/core/test/oversizedBackups';
import { folderForTest } from './support/forTest';
import { cleanEnvironment, CLI } from './support/serverProcess';

const backup = readFileSync('fixtures/0.1.0/backup.json', 'utf8');

test.each(OVERSIZED)('report refuses $name in words, under a 256 MB heap', (oversized) => {
  const file = writeOversized(join(folderForTest(), 'backup.json'), backup, oversized);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=256', CLI, 'report', file, '2026-01'],
    { env: cleanEnvironment(), encoding: 'utf8' },
  );
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(new RegExp(`^This backup is damaged\\. .*${oversized.words}\\.\n$`));
});
