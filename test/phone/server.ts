import { createRunningClock } from '../../dev/stand-ins/clock';
import { seedSampleData } from '../screens/sample-data';
import { createTestServer, START_TIME } from '../support/test-server';

// The child process that serves the sample data to the Jest suites.
const server = await createTestServer({ clock: createRunningClock(START_TIME) });
const sampleData = await seedSampleData(server);
process.send({ url: await server.start({ host: '127.0.0.1', port: 0 }), sampleData });
process.once('disconnect', server.destroy);
