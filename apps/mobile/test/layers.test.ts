import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

// The import rule needs no types, and loading them would take most of a minute.
const eslint = new ESLint({
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
  ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-imports',
});

async function verdictOn(file, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `apps/mobile/src/${file}` });
  expect(messages.filter(({ fatal }) => fatal)).toEqual([]);
  return messages.length ? 'refused' : 'allowed';
}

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
  expect(await verdictOn(file, `import { a } from '${path}';`)).toBe(verdict);
});

test.each([
  ['components/a.ts', 'View', 'refused'],
  ['features/home/a.ts', 'Pressable', 'refused'],
  ['features/home/a.ts', 'StyleSheet', 'allowed'],
  ['native/a.ts', 'Text', 'allowed'],
])('%s importing React Native’s %s is %s', async (file, name, verdict) => {
  expect(await verdictOn(file, `import { ${name} } from 'react-native';`)).toBe(verdict);
});
