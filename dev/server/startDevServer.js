import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { buildDevServer, DEV_SERVER_PATH } from './buildDevServer';

const READY_LINE_PATTERN = /^listening on http:\/\/\S+:(\d+)$/;
const MAX_ERROR_OUTPUT_LENGTH = 2000;

function waitForPort(serverProcess) {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    serverProcess.stderr.on('data', text => {
      errorOutput = (errorOutput + text).slice(-MAX_ERROR_OUTPUT_LENGTH);
    });
    createInterface(serverProcess.stdout).on('line', line => {
      const match = line.match(READY_LINE_PATTERN);
      if (match) {
        resolve(match[1]);
      }
    });
    serverProcess.on('close', exitCode =>
      reject(
        new Error(`server/dev exited with code ${exitCode}: ${errorOutput}`),
      ),
    );
  });
}

async function requestDevRoute(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status}`);
  }
  return response;
}

/**
 * Starts the Go dev server, by default on a free port with a temporary
 * database and the stand-in drafter.
 */
export async function startDevServer({
  args = ['-temporary-database'],
  environment = { PORT: '0', LLM_BASE_URL: '' },
} = {}) {
  buildDevServer();
  const serverProcess = spawn(DEV_SERVER_PATH, args, {
    env: { ...process.env, ...environment },
  });
  const exit = once(serverProcess, 'close');
  const baseUrl = `http://127.0.0.1:${await waitForPort(serverProcess)}`;

  return {
    baseUrl,
    serverProcess,
    async getSignInCode(email) {
      const query = new URLSearchParams({ email });
      const response = await requestDevRoute(
        `${baseUrl}/dev/sign-in-code?${query}`,
      );
      return (await response.json()).code;
    },
    async configureDrafter({ isFailing = false, delayMs = 0 }) {
      await requestDevRoute(`${baseUrl}/dev/drafter`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ isFailing, delayMs }),
      });
    },
    async stop() {
      serverProcess.kill('SIGTERM');
      await exit;
    },
  };
}
