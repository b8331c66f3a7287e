const sourceDirectories = [
  'api',
  'assets',
  'components',
  'config',
  'constants',
  'database',
  'device',
  'hooks',
  'navigation',
  'notes',
  'recording',
  'runtime',
  'screens',
  'store',
  'sync',
  'theme',
  'transcription',
  'utils',
];

/** Maps `@api` to `./src/api`, and so on for each directory of `src/`. */
const pathAliases = Object.fromEntries(
  sourceDirectories.map(name => [`@${name}`, `./src/${name}`]),
);

module.exports = { pathAliases };
