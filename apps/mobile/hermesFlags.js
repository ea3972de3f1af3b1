/** The debugging tables go in a source map, which stays off the phone. */
const OPTIMISED = ['-O', '-output-source-map'];

/** How Hermes compiles a release. app.config.js gives Android's flags to Gradle. Xcode's script takes no others. */
module.exports = {
  // Functions' names and their records are a seventh of the bytecode. Without them a stack trace needs the source map.
  android: [...OPTIMISED, '-fstrip-function-names'],
  ios: OPTIMISED,
};
