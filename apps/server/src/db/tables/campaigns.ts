import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Generated } from 'kysely';

export interface CampaignTables {
  campaigns: {
    id: Generated<string>;
    /** The order of winning, which is also the order of booking. */
    sequence: Generated<number>;
    gaugeId: string;
    artistId: string;
    status: Generated<'pending' | 'scheduled' | 'running' | 'done'>;
    station: string | null;
    startDate: DayKey | null;
    endDate: DayKey | null;
    designUrl: string | null;
    rankAtWin: number | null;
    wonAt: Date;
  };
}
