import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const environmentFile = path.join(PROJECT_DIRECTORY, '.env');
if (fs.existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

/** The development settings: the environment, then `.env`, then these defaults. */
export const environment = {
  DATABASE_URL: 'postgresql:///lotlane',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
  DEV_HOST: '127.0.0.1',
  API_PORT: '8000',
  METRO_PORT: '8081',
  PREVIEW_PORT: '8100',
  ...process.env,
};
