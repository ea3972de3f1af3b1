const { readdirSync } = require('node:fs');
const { CodeGenerator, withAppBuildGradle, withMainActivity } = require('expo/config-plugins');
const HERMES_FLAGS = require('./hermesFlags');

// Android can take its picture for the app switcher before JavaScript hears that the app has left.
// Before Android 13, the only way to stop that picture also stops screenshots.
const HIDE_FROM_APP_SWITCHER = `    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)`;

/** Puts `code` under the line that matches `anchor`. The tag lets a second prebuild replace it. */
const insertion = (tag, anchor, code) => (file) => {
  const merge = { src: file.modResults.contents, newSrc: code, anchor, offset: 1, tag, comment: '    //' };
  file.modResults.contents = CodeGenerator.mergeContents(merge).contents;
  return file;
};

const hiddenFromAppSwitcher = (config) =>
  withMainActivity(config, insertion('hide-from-app-switcher', /super\.onCreate\(/, HIDE_FROM_APP_SWITCHER));

const withHermesFlags = (config) =>
  withAppBuildGradle(
    config,
    insertion('hermes-flags', /^react \{/, `    hermesFlags = ${JSON.stringify(HERMES_FLAGS.android)}`),
  );

const LANGUAGES = readdirSync(`${__dirname}/src/i18n`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

/** Tells the phone which languages the app has, and the words that the phone itself shows for it. English is in app.json. */
function withLanguages(config) {
  const translated = LANGUAGES.filter((language) => language !== 'en');
  return {
    ...config,
    locales: Object.fromEntries(translated.map((language) => [language, `./src/i18n/${language}/system.json`])),
    plugins: [...config.plugins, ['expo-localization', { supportedLocales: LANGUAGES }]],
  };
}

/** Adds to app.json what it has no setting for. */
module.exports = ({ config }) => withHermesFlags(hiddenFromAppSwitcher(withLanguages(config)));
