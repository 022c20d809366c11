import { endpoints } from '@cheerline/shared/api';
import { ATTENDANCE_POINTS } from '@cheerline/shared/rules/attendance';
import { PHOTO_POINTS } from '@cheerline/shared/rules/photos';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { prepareWrite, WRITE_ENDPOINT_NAMES, writeScenarios } from '../support/write-scenarios';

const OPERATOR_WRITE_NAMES = WRITE_ENDPOINT_NAMES.filter((name) => endpoints[name].access === 'operator');

/** The changes that the operating policy provides for. Every other write endpoint must cause none. */
const EXPECTED_CHANGES = {
  claimMission: [`balance ${ATTENDANCE_POINTS}`],
  fillGauge: ['balance -70', 'dailyPoints 70', 'gauge 70'],
  postPhoto: [`balance ${PHOTO_POINTS}`],
  deletePhoto: [`balance ${-PHOTO_POINTS}`],
  hidePhoto: [`balance ${-PHOTO_POINTS}`],
  restorePhoto: [`balance ${PHOTO_POINTS}`],
};

const FANDOM_AFFECTING_NAMES = [
  'approveArtistRequest',
  'correctArtist',
  'setArtistStatus',
  'decideRightsRequest',
  'announceCampaign',
  'requeueCampaign',
  'setGaugeTarget',
  'clearGaugeTarget',
  'setBonusMinimum',
];

/** Returns every value that no caller may choose, keyed by "<kind> <row id>". */
async function readProtectedValues(db) {
  const { rows } = await sql`
    select 'balance ' || id as key, points as value from users
    union all select 'operatorRole ' || id, 1 from users where role = 'operator'
    union all select 'gauge ' || id, filled from gauges
    union all select 'target ' || id, target from gauges where filled > 0
    union all select 'dailyPoints ' || artist_id || day_key, points from daily_fandoms
    union all select 'rank ' || artist_id || day_key, rank from daily_fandoms
    union all select 'bookingOrder ' || id, sequence from campaigns
    union all select 'picture ' || id, num_nonnulls(profile_photo_id, image_url) from artists
  `.execute(db);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** Returns one "<kind> <delta>" per changed value. */
function listChanges(before, after) {
  return Object.keys({ ...before, ...after })
    .map((key) => ({ kind: key.split(' ')[0], delta: (after[key] ?? 0) - (before[key] ?? 0) }))
    .filter(({ delta }) => delta !== 0)
    .map(({ kind, delta }) => `${kind} ${delta}`)
    .sort();
}

async function dumpTables(db) {
  const { rows } = await sql`select schema_to_xml('public', true, false, '')::text as dump`.execute(db);
  return rows[0].dump;
}

test('every write endpoint has a scenario', () => {
  expect(Object.keys(writeScenarios).sort()).toEqual([...WRITE_ENDPOINT_NAMES].sort());
});

test.for(WRITE_ENDPOINT_NAMES)(
  '%s changes points, gauges, ranks and pictures only as the policy says',
  async (name, { server }) => {
    const { sendWrite, photo } = await prepareWrite(server, name);
    const valuesBefore = await readProtectedValues(server.db);

    const response = await sendWrite({
      points: 9_999,
      amount: 9_999,
      filled: 9_999,
      rank: 2,
      role: 'operator',
      profilePhotoId: photo.id,
      imageUrl: photo.url,
    });

    expect(response).toMatchObject({ status: 200 });
    expect(listChanges(valuesBefore, await readProtectedValues(server.db))).toEqual(
      EXPECTED_CHANGES[name] ?? [],
    );
  },
);

test.for(OPERATOR_WRITE_NAMES)(
  '%s is logged, and published only when it affects a fandom',
  async (name, { server }) => {
    const { sendWrite, operator } = await prepareWrite(server, name);
    const previousEntryCount = (await server.getJson('/admin/log', operator)).items.length;
    await sendWrite();

    const { items } = await server.getJson('/admin/log', operator);
    const newEntries = items.slice(0, items.length - previousEntryCount);
    // An action without a label would be summarized by its endpoint name.
    expect(newEntries[0]).toMatchObject({
      operatorNickname: operator.nickname,
      summary: expect.not.stringContaining(name),
    });
    expect(newEntries.some((entry) => entry.publicReason !== null)).toBe(
      FANDOM_AFFECTING_NAMES.includes(name),
    );
  },
);

test.for(OPERATOR_WRITE_NAMES)('%s is rolled back when its log entry fails', async (name, { server }) => {
  const { sendWrite } = await prepareWrite(server, name);
  await sql`alter table operator_actions add check (false) not valid`.execute(server.db);
  const expectedDump = await dumpTables(server.db);

  expect((await sendWrite()).status).toBe(500);
  expect(await dumpTables(server.db)).toBe(expectedDump);
});
