// What app.config.js changes in the Android project of Expo's template.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const TEMPLATE = require.resolve('expo/package.json').replace('package.json', 'template.tgz');
const { mods } = require('../app.config.js')({ config: require('../app.json').expo });

const tar = (...options) => execFileSync('tar', options, { encoding: 'utf8' });

/** The file after a prebuild. A second one must change nothing. */
async function prebuilt(name, mod) {
  const path = tar('-tzf', TEMPLATE)
    .split('\n')
    .find((file) => file.endsWith(name));
  const prebuild = async (contents) => (await mod({ modRequest: {}, modResults: { contents } })).modResults.contents;
  const built = await prebuild(tar('-xzOf', TEMPLATE, path));
  expect(await prebuild(built)).toBe(built);
  return built;
}

test('the Activity is kept out of the app switcher', async () => {
  const activity = await prebuilt('/MainActivity.kt', mods.android.mainActivity);
  expect(activity).toMatch(/super\.onCreate\(null\)\n.*\n.*setRecentsScreenshotEnabled\(false\)\n.*FLAG_SECURE/);
});

test('Gradle has Hermes leave out the names of functions', async () => {
  const gradle = await prebuilt('/app/build.gradle', mods.android.appBuildGradle);
  expect(gradle).toMatch(/^react \{\n.*\n +hermesFlags = \["-O","-output-source-map","-fstrip-function-names"\]$/m);
});
