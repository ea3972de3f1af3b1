import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

// The import rule needs no types, and loading them would take most of a minute.
const eslint = new ESLint({
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
  ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-imports',
});

test.each([
  ['native/a.ts', '../design/tokens', 'refused'],
  ['components/form/a.ts', '../../data/queries', 'refused'],
  ['data/a.ts', '../session/sessionState', 'refused'],
  ['navigation/a.ts', '../features/reports/useReport', 'refused'],
  ['shared/orders/a.ts', '../../features/orders/yieldWarning', 'refused'],
  ['features/home/a.ts', '../orders/yieldWarning', 'refused'],
  ['features/reports/blocks/a.ts', '../../sync/SyncBadge', 'refused'],
  ['features/home/a.ts', '../../features/orders/yieldWarning', 'refused'],
  ['features/home/a.ts', '../../shell/App', 'refused'],
  ['features/home/a.ts', 'node:fs', 'refused'],
  ['features/home/a.ts', '../../shared/orders/OrderRow', 'allowed'],
  ['features/reports/blocks/a.ts', '../useFigure', 'allowed'],
  ['session/a.ts', '../data/queryClient', 'allowed'],
  ['shell/a.ts', '../features/home/HomeScreen', 'allowed'],
])('%s importing %s is %s', async (file, path, verdict) => {
  const [{ messages }] = await eslint.lintText(`import { a } from '${path}';`, { filePath: `apps/mobile/src/${file}` });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(verdict === 'refused' ? ['no-restricted-imports'] : []);
});
