import { seedEmptyDatabase } from '../../dev/seed';
import { SAMPLE_FAN_EMAIL, SAMPLE_OPERATOR_EMAIL } from '../../dev/seed/fandoms';
import { createRunningClock } from '../../dev/stand-ins/clock';
import { signIn } from '../support/accounts';
import { createTestServer, START_TIME } from '../support/test-server';

// The child process that serves the sample data to the Jest suites.
const server = await createTestServer({ clock: createRunningClock(START_TIME) });
await seedEmptyDatabase(server);
const url = await server.start({ host: '127.0.0.1', port: 0 });
process.send({
  url,
  accounts: {
    fan: await signIn(server, SAMPLE_FAN_EMAIL),
    operator: await signIn(server, SAMPLE_OPERATOR_EMAIL),
  },
});
process.once('disconnect', server.destroy);
