const { readdirSync } = require('node:fs');
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Android can take its picture for the app switcher before JavaScript hears that the app has left.
// Before Android 13, the only way to stop that picture also stops screenshots.
const HIDE_FROM_APP_SWITCHER = `    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)`;

const hiddenFromAppSwitcher = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: HIDE_FROM_APP_SWITCHER,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'hide-from-app-switcher',
      comment: '    //',
    }).contents;
    return activity;
  });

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
module.exports = ({ config }) => hiddenFromAppSwitcher(withLanguages(config));
