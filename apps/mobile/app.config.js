const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Android can take its picture for the app switcher before JavaScript hears that the app has left.
// Before Android 13, the only way to stop that picture also stops screenshots.
const HIDE_FROM_APP_SWITCHER = `    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)`;

/** Adds to app.json what it has no setting for. */
module.exports = ({ config }) =>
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
