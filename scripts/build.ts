import { runEntryPoint } from '@cheerline/server/process-lifecycle';
import { buildDistribution } from './build-distribution';

runEntryPoint(async () => {
  await buildDistribution('dist');
  console.log('Built the server and the web app in dist/.');
});
