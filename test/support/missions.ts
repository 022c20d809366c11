export function claimMission(server, fan, kind, body?) {
  return server.sendRequest('POST', `/missions/${kind}/claim`, { caller: fan, body });
}

export async function createAdReceipt(server, fan) {
  return (await server.sendRequest('POST', '/dev/ad-receipts', { caller: fan })).body.receipt;
}

export function redeemAdReceipt(server, fan, receipt) {
  return server.sendRequest('POST', '/roulette/extra', { caller: fan, body: { receipt } });
}

export async function earnExtraSpin(server, fan) {
  return redeemAdReceipt(server, fan, await createAdReceipt(server, fan));
}

/** Closes a day on which only "Mint Parade" has points, and returns one of its fans with `points`. */
export async function createDefendingFan(server, points = 500) {
  const fan = await server.createFan({ artistId: await server.createArtist(), points: points + 200 });
  await server.fillGauge(fan, 200);
  await server.advanceDays(1);
  return fan;
}
