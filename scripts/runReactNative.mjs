import { execFileSync } from 'node:child_process';

/** Runs the React Native CLI with `commandArguments`, and returns its standard output. */
export function runReactNative(commandArguments) {
  return execFileSync(
    'npx',
    ['--no', '--', 'react-native', ...commandArguments],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}
