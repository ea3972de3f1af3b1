import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);

test('the Activity of Expo’s template is kept out of Android’s app switcher, once', async () => {
  const template = require.resolve('expo/package.json').replace('package.json', 'template.tgz');
  const tar = (...options) => execFileSync('tar', options, { encoding: 'utf8' });
  const [path] = /.*MainActivity\.kt/.exec(tar('-tzf', template));
  const { mods } = require('../app.config.js')({ config: require('../app.json').expo });
  const prebuild = async (contents) =>
    (await mods.android.mainActivity({ modRequest: {}, modResults: { contents } })).modResults.contents;

  const built = await prebuild(tar('-xzOf', template, path));
  expect(built).toMatch(/super\.onCreate\(null\)\n.*\n.*setRecentsScreenshotEnabled\(false\)\n.*FLAG_SECURE/);
  expect(await prebuild(built)).toBe(built);
});
