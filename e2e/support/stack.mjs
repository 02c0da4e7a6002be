// The end-to-end stack has its own database, Redis index and ports, so it runs beside `npm run dev`.
import { environment } from '../../dev/environment.mjs';

const REDIS_INDEX = 15;
const PORT_OFFSET = 1;

function replacePath(url, buildPath) {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = buildPath(parsedUrl.pathname);
  return parsedUrl.href;
}

export const stackEnvironment = {
  DATABASE_URL: replacePath(environment.DATABASE_URL, databasePath => `${databasePath}_e2e`),
  REDIS_URL: replacePath(environment.REDIS_URL, () => `/${REDIS_INDEX}`),
  DEV_HOST: '127.0.0.1',
  API_PORT: String(Number(environment.API_PORT) + PORT_OFFSET),
  PREVIEW_PORT: String(Number(environment.PREVIEW_PORT) + PORT_OFFSET),
  OPERATOR_API_KEY: 'end-to-end-operator-key-0123456789abcdef',
};

export const API_URL = `http://127.0.0.1:${stackEnvironment.API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${stackEnvironment.PREVIEW_PORT}`;
