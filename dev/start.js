// `npm run dev`: the Go dev server, Metro and the browser preview.
// Arguments are passed to the dev server.
import { spawn } from 'node:child_process';
import { startDevServer } from './server/startDevServer';
import { prepareTestModel } from './speech/testModel';

const PREVIEW_PORT = '5173';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

function printAddresses(serverUrl) {
  console.log(`
Preview      ${PREVIEW_URL}/                   a scripted visit
             ${PREVIEW_URL}/?audio=microphone  your microphone, in English
             ${PREVIEW_URL}/?audio=file        a WAV file, in English
Server       ${serverUrl}
Test login   clinician@example.com, code 123456
             The code for any other address is logged here.
`);
}

async function startDevelopment() {
  const modelDirectory = await prepareTestModel();
  const { baseUrl, serverProcess } = await startDevServer({
    args: ['-speech-model', modelDirectory, ...process.argv.slice(2)],
    environment: { PORT: process.env.PORT ?? '8080' },
  });
  serverProcess.stdout.pipe(process.stdout);
  serverProcess.stderr.pipe(process.stderr);

  const options = {
    env: { ...process.env, DEV_SERVER_URL: baseUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  };
  const viteArgs = [
    '--config=dev/preview/vite.config.mjs',
    `--port=${PREVIEW_PORT}`,
    '--strictPort',
    '--logLevel=warn',
  ];
  const childProcesses = [
    serverProcess,
    spawn('react-native', ['start', '--no-interactive'], options),
    spawn('vite', viteArgs, options),
  ];

  const stopAll = () => childProcesses.forEach(child => child.kill());
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
  for (const child of childProcesses) {
    child.on('exit', exitCode => {
      process.exitCode ||= exitCode;
      stopAll();
    });
  }
  printAddresses(baseUrl);
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
