import type { BonusCost, CloseOverview } from '@cheerline/shared/api/endpoints/ranking';
import { describeBonusMinimum } from '@cheerline/shared/copy/bonus-minimum';
import type { BonusMinimum } from '@cheerline/shared/rules/ranking';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card, RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { StatRow } from '../ui/StatRow';
import { CountingNotice } from './CountingNotice';

function CloseStatus({ pendingClose }: Pick<CloseOverview, 'pendingClose'>) {
  const { t } = useCopy();
  if (!pendingClose) return <Callout tone="rise" icon={CircleCheck} message={t('ranking.closesUpToDate')} />;
  if (!pendingClose.isLate) return <CountingNotice dayKey={pendingClose.dayKey} />;
  return <Callout tone="error" message={t('ranking.closeLate', pendingClose)} />;
}

function CostCard({ title, cost, note }: { title: string; cost: BonusCost; note: string }) {
  const { t, format } = useCopy();
  return (
    <Card gap="sm">
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <StatRow
        stats={[
          { label: t('ranking.costCount'), value: format.number(cost.bonusCount) },
          { label: t('ranking.costPoints'), value: format.points(cost.bonusPoints) },
          { label: t('ranking.costAds'), value: format.number(Number(cost.adEquivalent.toFixed(2))) },
        ]}
      />
      <AppText variant="caption" color="quiet">
        {t('ranking.costCompletedRounds', cost)} {note}
      </AppText>
    </Card>
  );
}

function MinimumRow({ label, minimum }: { label: string; minimum: BonusMinimum | null }) {
  const translator = useCopy();
  return (
    <DetailRow label={label}>
      {minimum ? describeBonusMinimum(translator, minimum) : translator.t('ranking.noMinimum')}
    </DetailRow>
  );
}

export function CloseOverviewView({ overview }: { overview: CloseOverview }) {
  const { t } = useCopy();
  const { pendingClose, recentCost, totalCost, todayMinimum, tomorrowMinimum } = overview;
  return (
    <>
      <CloseStatus pendingClose={pendingClose} />
      <CostCard
        title={t('ranking.recentCost')}
        cost={recentCost}
        note={t('ranking.costFanPoints', recentCost)}
      />
      <CostCard title={t('ranking.totalCost')} cost={totalCost} note={t('ranking.costAdsNote')} />
      <Section
        title={t('ranking.minimumTitle')}
        action={{ label: t('ranking.changeMinimum'), onPress: () => router.push('/admin/bonus-minimum') }}
      >
        <RowGroup>
          <MinimumRow label={t('ranking.today')} minimum={todayMinimum} />
          <MinimumRow label={t('ranking.fromTomorrow')} minimum={tomorrowMinimum} />
        </RowGroup>
      </Section>
    </>
  );
}
