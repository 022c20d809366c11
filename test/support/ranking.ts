const ARTIST_NAMES = ['ORBIT7', 'Velvet Hour', 'Cobalt Youth', 'Sixth Wave', 'Mint Parade'];
const FAN_BALANCE = 5_000_000;

/** Creates `count` artists, and returns one fan of each. */
export async function createFandoms(server, count) {
  const fans = [];
  for (let index = 0; index < count; index++) {
    const artistId = await server.createArtist(ARTIST_NAMES[index] ?? `Group ${index + 1}`);
    fans.push(await server.createFan({ artistId, points: FAN_BALANCE }));
  }
  return fans;
}

/** Fills `amounts[index]` as `fans[index]`, skipping amounts of 0. */
export async function fillAmounts(server, fans, amounts) {
  for (const [index, amount] of amounts.entries()) {
    if (amount === 0) continue;
    const { status, body } = await server.fillGauge(fans[index], amount);
    if (status !== 200) throw new Error(`Fill of ${amount} by fans[${index}] failed with code ${body.code}`);
  }
}

/** Fills and closes one day per element of `amountsByDay`. */
export async function fillAndCloseDays(server, fans, ...amountsByDay) {
  for (const amounts of amountsByDay) {
    await fillAmounts(server, fans, amounts);
    await server.advanceDays(1);
  }
}

export function listBonusEntries(server, kind = 'rankBonus') {
  return server.db
    .selectFrom('gaugeEntries')
    .innerJoin('gauges', 'gauges.id', 'gaugeId')
    .select(['gauges.artistId', 'amount', 'dayKey'])
    .where('kind', '=', kind)
    .orderBy('gaugeEntries.id')
    .execute();
}

export async function publishMinimum(server, minimum) {
  return server.sendRequest('PUT', '/admin/rank-bonus-minimum', {
    caller: await server.createOperator(),
    body: { reason: 'One person was collecting the bonus alone.', ...minimum },
  });
}
