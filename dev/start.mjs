// `npm run dev`: prepares the database, then runs the API, the worker and both Metro servers.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { environment, PROJECT_DIRECTORY } from './environment.mjs';

const { values: options } = parseArgs({
  options: {
    reset: { type: 'boolean' },
    'no-phone': { type: 'boolean' },
    'no-rivals': { type: 'boolean' },
  },
});

const { DEV_HOST, API_PORT, METRO_PORT, PREVIEW_PORT } = environment;
const env = { PUBLIC_URL: `http://${DEV_HOST}:${API_PORT}`, LOG_LEVEL: 'warning', ...environment };
const serverDirectory = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON = '.venv/bin/python';

if (!fs.existsSync(path.join(serverDirectory, PYTHON))) {
  console.error(
    "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
  );
  process.exit(1);
}

const prepareArguments = ['-m', 'dev.prepare', ...(options.reset ? ['--reset'] : [])];
if (spawnSync(PYTHON, prepareArguments, { cwd: serverDirectory, env, stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

function buildPythonCommand(name, moduleArguments) {
  return { name, command: `${PYTHON} -m ${moduleArguments}`, cwd: serverDirectory, env };
}

const commands = [
  buildPythonCommand(
    'api',
    `uvicorn --factory dev.api:create_development_app --host ${DEV_HOST} --port ${API_PORT} --log-level warning --ws-per-message-deflate false --ws-max-size 65536`,
  ),
  buildPythonCommand('worker', 'celery --quiet -A dev.worker worker --beat'),
  !options['no-rivals'] && buildPythonCommand('rivals', 'dev.rivals'),
  {
    name: 'preview',
    command: `metro serve --config dev/preview/metro.config.js --host ${DEV_HOST} --port ${PREVIEW_PORT}`,
    env,
  },
  !options['no-phone'] && {
    name: 'metro',
    command: `react-native start --no-interactive --host ${DEV_HOST} --port ${METRO_PORT}`,
    env,
  },
].filter(Boolean);

console.log(`
  Browser preview  http://${DEV_HOST}:${PREVIEW_PORT}  (the first load takes about a minute)
  API              http://${DEV_HOST}:${API_PORT}/docs
  Phone            npm run ios, or npm run android
  Test logins      dev/accounts.json
`);

// Each process gets Ctrl-C from the terminal and again from concurrently, and logs the second one as an error.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once('SIGINT', () => outputStream.unpipe().resume());

concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  prefixColors: 'auto',
  outputStream,
}).result.catch(() => {
  process.exitCode = 1;
});
