import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { test as baseTest } from '@playwright/test';
import { startDevServer } from '../dev/server/startDevServer';
import { prepareTestModel } from '../dev/speech/testModel';

const workerOptions = { scope: 'worker', timeout: 600000 };

async function readPreviewUrl(viteProcess) {
  for await (const line of createInterface(viteProcess.stdout)) {
    const match = stripVTControlCharacters(line).match(/Local:\s+(\S+)/);
    if (match) {
      return match[1];
    }
  }
  throw new Error('Vite exited before it printed its address');
}

// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
async function provideServer({}, provide) {
  const server = await startDevServer({
    args: ['-temporary-database', '-speech-model', await prepareTestModel()],
  });
  await provide(server);
  await server.stop();
}

async function providePreviewUrl({ server }, provide) {
  const viteArgs = ['--config=dev/preview/vite.config.mjs', '--mode=test'];
  const viteProcess = spawn('vite', viteArgs, {
    env: { ...process.env, DEV_SERVER_URL: server.baseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const previewUrl = await readPreviewUrl(viteProcess);
  viteProcess.stdout.resume();
  await provide(previewUrl);
  viteProcess.kill();
}

export const test = baseTest.extend({
  server: [provideServer, workerOptions],
  previewUrl: [providePreviewUrl, workerOptions],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
});
