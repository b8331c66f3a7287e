import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const DEV_SERVER_PATH = path.join(
  PROJECT_DIRECTORY,
  '.cache/bin/dev-server',
);

/** Compiles `server/dev`. Go skips the work when the binary is up to date. */
export function buildDevServer() {
  execFileSync(
    'go',
    ['build', '-buildvcs=false', '-o', DEV_SERVER_PATH, './dev'],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
