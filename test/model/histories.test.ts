import { auditLedgers } from '@cheerline/server/features/audit/audit';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestServer } from '../support/test-server';
import { ARTIST_COUNT, commandArbitrary, FAN_COUNT } from './commands';
import { createArtistModel, createFanModel } from './reference-model';

const INITIAL_TARGET = 1000;
const INITIAL_BALANCE = 10_000;

async function createModel(server) {
  const model = {
    operator: await server.createOperator(),
    defaultTarget: INITIAL_TARGET,
    artists: [],
    fans: [],
  };
  await server.sendRequest('PUT', '/admin/gauge-target', {
    caller: model.operator,
    body: { target: INITIAL_TARGET, reason: 'Model test' },
  });
  for (let index = 0; index < ARTIST_COUNT; index++) {
    const artistId = await server.createArtist(`Artist ${index}`);
    const accounts = await server.createFans(FAN_COUNT / ARTIST_COUNT, { artistId, points: INITIAL_BALANCE });
    model.artists.push(createArtistModel(artistId, INITIAL_TARGET));
    model.fans.push(...accounts.map((account) => createFanModel(account, INITIAL_BALANCE)));
  }
  return model;
}

async function expectSameState(model, server) {
  for (const fan of model.fans) {
    const expectedProfile = fan.isDeleted
      ? { code: 'unauthorized' }
      : { points: fan.balance, artistId: fan.artistId };
    expect(await server.getJson('/me', fan)).toMatchObject(expectedProfile);
  }
  for (const artist of model.artists)
    expect(await server.getJson(`/gauge/${artist.id}`)).toMatchObject(artist.gauge);
}

async function expectOneCampaignPerCompletedRound(model, server) {
  for (const artist of model.artists) {
    const campaigns = await server.db
      .selectFrom('campaigns')
      .innerJoin('gauges', 'gauges.id', 'gaugeId')
      .select('round')
      .where('campaigns.artistId', '=', artist.id)
      .orderBy('sequence')
      .execute();
    const completedRounds = Array.from({ length: artist.gauge.round - 1 }, (_value, index) => ({
      round: index + 1,
    }));
    expect(campaigns).toEqual(completedRounds);
  }
}

async function runHistory(commands) {
  const server = await createTestServer();
  try {
    const model = await createModel(server);
    for (const command of commands) {
      await server.clock.setTime(addMinutes(server.clock.now(), 1));
      await command.run(model, server);
      await expectSameState(model, server);
    }
    await expectOneCampaignPerCompletedRound(model, server);
    expect(await auditLedgers(server.db)).toEqual([]);
  } finally {
    await server.destroy();
  }
}

test('random histories leave the server equal to the reference model', { timeout: 600_000 }, async () => {
  const histories = fc.array(commandArbitrary, { minLength: 40, maxLength: 100, size: 'max' });
  await fc.assert(fc.asyncProperty(histories, runHistory), {
    seed: Number(process.env.MODEL_SEED ?? 1),
    numRuns: 10,
    endOnFailure: true,
  });
});
