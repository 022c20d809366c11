import { randomUUID } from 'node:crypto';
import { endpoints } from '@cheerline/shared/api';
import { buildPath } from '@cheerline/shared/api/client';
import { postPhoto } from '../board';
import { fanScenarios } from './fan';
import { operatorScenarios } from './operator';

/** By endpoint name. Each sets up what its endpoint needs, and returns a valid `{caller?, params?, body?}`. */
export const writeScenarios = { ...fanScenarios, ...operatorScenarios };

export const WRITE_ENDPOINT_NAMES = Object.keys(endpoints).filter((name) => endpoints[name].method !== 'GET');

/** Creates a fandom with a closed day, a partly filled gauge and a rewarded photo by `fan`. */
async function createFixture(server) {
  const artistId = await server.createArtist();
  const [fan, otherFan] = await server.createFans(2, { artistId, points: 500 });
  await server.fillGauge(fan, 100);
  await server.advanceDays(1);
  await server.fillGauge(fan, 100);
  const photo = await postPhoto(server, fan);
  return { server, artistId, fan, otherFan, photo, operator: await server.createOperator() };
}

/** Returns the fixture, and a function that sends the endpoint's request with `extraFields` added to its body. */
export async function prepareWrite(server, name) {
  const { method, path, access, isMultipart } = endpoints[name];
  const fixture = await createFixture(server);
  const defaultCaller = { operator: fixture.operator, fan: fixture.fan, session: fixture.fan }[access];
  const { caller = defaultCaller, params, body } = await writeScenarios[name](fixture);

  function sendWrite(extraFields = {}) {
    return server.sendRequest(method, buildPath(path, params), {
      caller,
      headers: { 'idempotency-key': randomUUID() },
      body: isMultipart ? body : { ...extraFields, ...body },
    });
  }
  return { ...fixture, sendWrite };
}
