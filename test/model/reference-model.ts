// A plain restatement of the rules. It imports no product code, so the two cannot share a mistake.

export const HOUR_MS = 3_600_000;

export function createArtistModel(id, target) {
  return {
    id,
    isHidden: false,
    ownTarget: null,
    gauge: { round: 1, target, filled: 0 },
    pointsToday: 0,
    previousRank: null,
  };
}

function createFanDay() {
  return { claims: new Set(), extraSpinCount: 0, postCount: 0, filledByArtist: {} };
}

export function createFanModel(account, balance) {
  return {
    ...account,
    balance,
    isDeleted: false,
    artistChosenAtMs: -Infinity,
    streak: 0,
    photos: [],
    fills: [],
    today: createFanDay(),
  };
}

function addToGauge(model, artist, amount) {
  const { gauge } = artist;
  gauge.filled += amount;
  while (gauge.filled >= gauge.target) {
    gauge.filled -= gauge.target;
    gauge.round += 1;
    gauge.target = artist.ownTarget ?? model.defaultTarget;
  }
}

export function getArtistOf(model, fan) {
  return model.artists.find((artist) => artist.id === fan.artistId);
}

/** Returns whether the fill is accepted. */
export function applyFill(model, fan, amount) {
  const artist = getArtistOf(model, fan);
  if (fan.isDeleted || artist.isHidden || amount > fan.balance) return false;
  fan.balance -= amount;
  fan.today.filledByArtist[artist.id] = (fan.today.filledByArtist[artist.id] ?? 0) + amount;
  artist.pointsToday += amount;
  addToGauge(model, artist, amount);
  return true;
}

export function closeDay(model) {
  const rankedArtists = model.artists.filter((artist) => !artist.isHidden && artist.pointsToday > 0);
  for (const artist of model.artists) {
    const rank = rankedArtists.includes(artist)
      ? 1 + rankedArtists.filter((other) => other.pointsToday > artist.pointsToday).length
      : null;
    if (rank !== null && artist.previousRank !== null && rank < artist.previousRank)
      addToGauge(model, artist, 20_000);
    artist.previousRank = rank;
  }
  for (const artist of model.artists) artist.pointsToday = 0;
  for (const fan of model.fans) {
    if (!fan.today.claims.has('attendance') || fan.streak === 7) fan.streak = 0;
    fan.today = createFanDay();
  }
}
