import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { GaugeEntryKind } from '@cheerline/shared/rules/gauge';
import type { PointTransactionKind } from '@cheerline/shared/rules/points';
import type { Generated } from 'kysely';

export interface LedgerTables {
  pointTransactions: {
    id: Generated<number>;
    userId: string;
    delta: number;
    balanceAfter: number;
    kind: PointTransactionKind;
    /** The photo for `photo`; the artist for `fill`, `compat` and `defend`. */
    refId: string | null;
    dayKey: DayKey;
    createdAt: Date;
  };
  gauges: {
    id: string;
    artistId: string;
    round: number;
    target: number;
    filled: Generated<number>;
    supporterCount: Generated<number>;
    status: Generated<'open' | 'completed'>;
    openedAt: Date;
    completedAt: Date | null;
  };
  /** Targets for rounds that are not yet open. A null `artistId` is the default; a null `target` follows it. */
  gaugeTargets: { artistId: string | null; target: number | null; reason: string };
  gaugeEntries: {
    id: Generated<number>;
    gaugeId: string;
    userId: string | null;
    amount: number;
    kind: GaugeEntryKind;
    dayKey: DayKey;
    createdAt: Date;
  };
  /** Sums of `gaugeEntries` by fan. */
  gaugeSupporters: { gaugeId: string; userId: string; amount: number };
  /** Sums of `gaugeEntries` by day and kind. */
  gaugeDays: { gaugeId: string; dayKey: DayKey; kind: GaugeEntryKind; amount: number };
  /** One row per used idempotency key. A null `receipt` marks a cancelled key. */
  fills: {
    userId: string;
    idempotencyKey: string;
    artistId: string | null;
    receipt: FillReceipt | null;
    createdAt: Date;
  };
}
