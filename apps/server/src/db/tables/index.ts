import type { AccountTables } from './accounts';
import type { ArtistTables } from './artists';
import type { CampaignTables } from './campaigns';
import type { LedgerTables } from './ledgers';
import type { MediaTables } from './media';
import type { MissionTables } from './missions';
import type { NotificationTables } from './notifications';
import type { OperatorLogTables } from './operator-log';
import type { RankingTables } from './ranking';
import type { BoardTables } from './board';
import type { SupportTables } from './support';
import type { RightsTables } from './rights';

export interface Tables
  extends
    AccountTables,
    ArtistTables,
    CampaignTables,
    LedgerTables,
    MediaTables,
    MissionTables,
    NotificationTables,
    OperatorLogTables,
    BoardTables,
    SupportTables,
    RightsTables,
    RankingTables {}
