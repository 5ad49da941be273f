// `npm run dev`: prepares the database, then runs the API, the worker and Metro until Ctrl-C.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const PYTHON = '.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

if (existsSync('.env')) {
  process.loadEnvFile();
}
const API_HOST = process.env.API_HOST ?? '127.0.0.1';
const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${API_PORT}`;

if (
  spawnSync(PYTHON, ['-c', 'import alembic, fastapi, sqlmodel, uvicorn'], { cwd: 'server' })
    .status !== 0
) {
  console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}
if (spawnSync(PYTHON, ['-m', 'dev.prepare'], { cwd: 'server', stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

console.log(`
  Preview  http://localhost:${METRO_PORT}/index.html  (the first load takes about a minute)
  API      ${apiUrl}
  Metro    http://localhost:${METRO_PORT}
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: 'server',
      command: `${PYTHON} -m uvicorn --factory dev.main:create_app --host ${API_HOST} --port ${API_PORT} --reload --reload-dir app --reload-dir dev --log-level warning --timeout-graceful-shutdown 2`,
    },
    { name: 'worker', cwd: 'server', command: `${PYTHON} -m dev.worker` },
    {
      name: 'metro',
      command: `expo start --port ${METRO_PORT}`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_FOLDER: 'dev/public',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.catch(() => process.exit(1));
