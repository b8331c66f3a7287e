import { startDevServer } from '../../dev/server/startDevServer';

/** Runs a dev server for this test file. The result is filled in before the first test. */
export function setUpDevServer(getOptions = async () => undefined) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startDevServer(await getOptions()));
  });
  afterAll(() => server.stop?.());
  return server;
}
