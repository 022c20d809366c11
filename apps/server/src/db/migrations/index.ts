import { sql, type Migration } from 'kysely';
import { accountsSchema } from './010-accounts';
import { mediaSchema } from './015-media';
import { artistsSchema } from './020-artists';
import { ledgersSchema } from './030-ledgers';
import { rankingSchema } from './040-ranking';
import { missionsSchema } from './050-missions';
import { campaignsSchema } from './060-campaigns';
import { notificationsSchema } from './070-notifications';
import { operatorLogSchema } from './080-operator-log';
import { boardSchema } from './090-board';
import { supportSchema } from './100-support';
import { rightsSchema } from './110-rights';

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Applied in name order. A released migration is never edited; a schema change gets a new one. */
export const migrations: Record<string, Migration> = {
  '010-accounts': createMigration(accountsSchema),
  '015-media': createMigration(mediaSchema),
  '020-artists': createMigration(artistsSchema),
  '030-ledgers': createMigration(ledgersSchema),
  '040-ranking': createMigration(rankingSchema),
  '050-missions': createMigration(missionsSchema),
  '060-campaigns': createMigration(campaignsSchema),
  '070-notifications': createMigration(notificationsSchema),
  '080-operator-log': createMigration(operatorLogSchema),
  '090-board': createMigration(boardSchema),
  '100-support': createMigration(supportSchema),
  '110-rights': createMigration(rightsSchema),
};
