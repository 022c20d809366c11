import { databaseEnvironmentSchema, parseEnvironment } from '@cheerline/server/settings';
import { z } from 'zod';

const devEnvironmentSchema = z.object({
  DATABASE_URL: databaseEnvironmentSchema.shape.DATABASE_URL.default(
    'postgres://127.0.0.1:5432/cheerline_dev',
  ),
  PORT: z.coerce.number('must be a port number').int().default(3000),
  APP_PORT: z.coerce.number('must be a port number').int().default(8081),
  /** This computer's LAN address. When set, a phone on the same network can reach the app and the API. */
  LAN_HOST: z.string().optional(),
  SEED: z.enum(['sample', 'none'], 'must be "sample" or "none"').default('sample'),
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  /** An exported web app for the API server to serve, in place of the Expo dev server. */
  WEB_DIRECTORY: z.string().optional(),
  LOG_LEVEL: z.string().default('warn'),
});

export function readDevEnvironment() {
  const environment = parseEnvironment(devEnvironmentSchema, process.env);
  const host = environment.LAN_HOST ?? 'localhost';
  const apiUrl = `http://${host}:${environment.PORT}`;
  const appUrl = environment.WEB_DIRECTORY === undefined ? `http://${host}:${environment.APP_PORT}` : apiUrl;
  return { ...environment, apiUrl, appUrl };
}

export type DevEnvironment = ReturnType<typeof readDevEnvironment>;
