import type { LocalizedText } from '@cheerline/shared/copy';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { CampaignChangeKind, RightsBasis } from '@cheerline/shared/rules/campaigns';
import type { Station } from '@cheerline/shared/rules/stations';
import type { Generated } from 'kysely';

export interface CampaignTables {
  /** The status follows from the dates (`getCampaignStatus`). A pending campaign has a null `startDate`. */
  campaigns: {
    id: Generated<string>;
    /** The order of winning, which is also the order of booking. */
    sequence: Generated<number>;
    gaugeId: string;
    artistId: string;
    version: Generated<number>;
    station: string | null;
    stationSign: Station | null;
    location: string | null;
    startDate: DayKey | null;
    endDate: DayKey | null;
    designUrl: string | null;
    designAspectRatio: number | null;
    rightsBasis: RightsBasis | null;
    /** Shown to operators only. */
    licenceNote: string | null;
    isDesignWithdrawn: Generated<boolean>;
    rankAtWin: number | null;
    wonAt: Date;
    announcedAt: Date | null;
    /** When the campaign last returned to pending. */
    requeuedAt: Date | null;
  };
  campaignChanges: {
    campaignId: string;
    /** The campaign's version after the change. */
    version: number;
    kind: CampaignChangeKind;
    summary: LocalizedText;
    reason: string | null;
    createdAt: Date;
  };
  stationPhotos: {
    id: Generated<string>;
    sequence: Generated<number>;
    campaignId: string;
    url: string;
    createdAt: Date;
  };
  /** The fan has been shown every win of the artist up to `campaignSequence`. */
  seenWins: { userId: string; artistId: string; campaignSequence: number };
}
