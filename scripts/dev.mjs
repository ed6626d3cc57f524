// Starts the dev server, Metro and the browser preview, and stops them together.

import concurrently from 'concurrently';
import {
  PYTHON_PATH,
  requireFreePort,
  requireServerPackagesAndDatabase,
  SERVER_DIRECTORY,
} from './prerequisites.mjs';

const apiPort = Number(process.env.API_PORT ?? 5050);
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);

requireServerPackagesAndDatabase();
await requireFreePort(apiPort, 'API_PORT');
await requireFreePort(apiPort + 1, 'API_PORT');
await requireFreePort(previewPort, 'PREVIEW_PORT');
await requireFreePort(metroPort, 'RCT_METRO_PORT');

const {result} = concurrently(
  [
    {
      name: 'server',
      command: `"${PYTHON_PATH}" -m dev --port ${apiPort}`,
      cwd: SERVER_DIRECTORY,
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${metroPort}`,
    },
    {
      name: 'preview',
      command: 'npm run --silent preview',
      env: {
        API_BASE_URL: `http://localhost:${apiPort}`,
        PREVIEW_PORT: previewPort,
      },
    },
  ],
  {prefixColors: ['auto'], killOthersOn: ['failure', 'success']},
);

result.catch(() => {
  process.exitCode = 1;
});
