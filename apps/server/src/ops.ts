import { emailInputSchema } from '@cheerline/shared/api/schemas';
import { openDatabase, type Database } from './db/database';
import { auditLedgers } from './features/audit/audit';
import { setRoleByEmail } from './features/profile/roles';
import { createLogger } from './logger';
import { runEntryPoint } from './process-lifecycle';
import { databaseEnvironmentSchema, parseEnvironment } from './settings';

const USAGE = 'Usage: npm run ops -- audit | grant-operator EMAIL | revoke-operator EMAIL';

async function changeRole(
  db: Database,
  argument: string | undefined,
  role: 'fan' | 'operator',
): Promise<void> {
  const email = emailInputSchema.safeParse(argument);
  if (!email.success) throw new Error(`EMAIL must be an e-mail address. ${USAGE}`);
  const isUpdated = await setRoleByEmail(db, email.data, role);
  if (!isUpdated) throw new Error(`No account has the address ${email.data}. Sign up in the app first.`);
  console.log(`${email.data} now has the ${role} role.`);
}

async function runAudit(db: Database): Promise<void> {
  const mismatches = await auditLedgers(db);
  for (const mismatch of mismatches) console.log(mismatch);
  console.log(`Audit finished. Mismatches: ${mismatches.length}`);
  if (mismatches.length > 0) process.exitCode = 1;
}

const commands = new Map<string, (db: Database, argument?: string) => Promise<void>>([
  ['audit', runAudit],
  ['grant-operator', (db, email) => changeRole(db, email, 'operator')],
  ['revoke-operator', (db, email) => changeRole(db, email, 'fan')],
]);

runEntryPoint(async () => {
  const [commandName = '', argument] = process.argv.slice(2);
  const runCommand = commands.get(commandName);
  if (!runCommand) throw new Error(USAGE);

  const environment = parseEnvironment(databaseEnvironmentSchema, process.env);
  const { db, pool } = await openDatabase(environment.DATABASE_URL, createLogger('error'));
  await runCommand(db, argument);
  await pool.end();
});
