import type { TargetList } from '@cheerline/shared/api/endpoints/targets';
import { idSchema, type PageQuery } from '@cheerline/shared/api/schemas';
import { DEFAULT_GAUGE_TARGET } from '@cheerline/shared/rules/gauge';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database';
import { decodeCursor, mapPage, toPage } from '../../db/pagination';

export async function getDefaultTarget(db: Database) {
  const row = await db
    .selectFrom('gaugeTargets')
    .select(['target', 'reason'])
    .where('artistId', 'is', null)
    .executeTakeFirst();
  return { defaultTarget: row?.target ?? DEFAULT_GAUGE_TARGET, defaultReason: row?.reason ?? null };
}

export async function listTargets(
  db: Database,
  { artistId, cursor, limit }: PageQuery & { artistId?: string },
): Promise<TargetList> {
  const afterId = decodeCursor(cursor, idSchema);
  let query = db
    .selectFrom('gaugeTargets')
    .innerJoin('artists', 'artists.id', 'gaugeTargets.artistId')
    .select(['id', 'name', 'imageUrl', 'target', 'reason'])
    .where('target', 'is not', null)
    .$narrowType<{ target: NotNull }>()
    .orderBy('artistId')
    .limit(limit + 1);
  if (artistId !== undefined) query = query.where('artistId', '=', artistId);
  if (afterId !== null) query = query.where('artistId', '>', afterId);

  const page = toPage(await query.execute(), limit, (row) => row.id);
  return {
    ...mapPage(page, ({ target, reason, ...artist }) => ({ artist, target, reason })),
    ...(await getDefaultTarget(db)),
  };
}
