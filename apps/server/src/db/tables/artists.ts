import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Generated } from 'kysely';

interface ArtistDetailColumns {
  name: string;
  group: string | null;
  debutDate: DayKey;
  /** `name` and `group` with case, width and spacing folded. */
  identityKey: string;
  createdAt: Date;
}

export interface ArtistTables {
  artists: ArtistDetailColumns & {
    id: string;
    aliases: Generated<string[]>;
    /** The `toNameKey` of `name`, `group` and each alias. No nickname may have one of these keys. */
    nameKeys: Generated<string[]>;
    /** The `toNameFragments` of the name, group and aliases. */
    nameFragments: Generated<string[]>;
    profilePhotoId: string | null;
    /** The thumbnail URL of `profilePhotoId`. */
    imageUrl: string | null;
    currentGaugeId: string;
    status: Generated<'active' | 'hidden'>;
    hiddenReason: string | null;
  };
  artistRequests: ArtistDetailColumns & {
    id: Generated<string>;
    sequence: Generated<number>;
    userId: string;
    note: string | null;
    status: Generated<'pending' | 'approved' | 'rejected'>;
    reason: string | null;
    artistId: string | null;
  };
}
