import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Ports } from './ports';
import type { AppSettings } from './settings';

export interface AppContext extends Ports {
  db: Database;
  logger: Logger;
  settings: AppSettings;
}
