import { buildDevServer } from '../../dev/server/buildDevServer';

/** The first build takes longer than a test's timeout. */
export default async function globalSetup() {
  buildDevServer();
}
