import type { MediaPurpose } from '@cheerline/shared/rules/media';
import type { Generated } from 'kysely';

/**
 * - `uploaded`: not referenced yet; removed after a day.
 * - `attached`: in use.
 * - `blocked`: kept, but served to operators only.
 * - `deleted`: served to nobody; removed by the next cleanup.
 */
export type MediaStatus = 'uploaded' | 'attached' | 'blocked' | 'deleted';

export interface MediaTables {
  media: {
    id: string;
    ownerId: string;
    purpose: MediaPurpose;
    status: Generated<MediaStatus>;
    width: number;
    height: number;
    createdAt: Date;
  };
}
