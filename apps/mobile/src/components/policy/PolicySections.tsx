import type { Policy } from '@cheerline/shared/api/endpoints/policy';
import { describeBonusMinimum } from '@cheerline/shared/copy/bonus-minimum';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/MenuRow';
import { OperatorSection } from './OperatorSection';
import { RuleSection } from './RuleSection';

function PointsSection({ missions }: Pick<Policy, 'missions'>) {
  const { t, format } = useCopy();
  return (
    <RuleSection
      title={t('policy.pointsHeading')}
      rules={[t('policy.pointsNotMoneyRule'), t('policy.pointsDayRule')]}
    >
      <RowGroup>
        <DetailRow label={t('policy.attendance')}>{format.points(missions.attendancePoints)}</DetailRow>
        <DetailRow label={t('policy.streak', missions)}>
          {format.points(missions.streakBonusPoints)}
        </DetailRow>
        <DetailRow label={t('policy.fortune')}>{format.points(missions.fortunePoints)}</DetailRow>
        <DetailRow label={t('policy.compatibility')}>{format.points(missions.compatibilityPoints)}</DetailRow>
        <DetailRow label={t('policy.photo', missions)}>{format.points(missions.photoPoints)}</DetailRow>
        <DetailRow label={t('policy.defend')}>{format.points(missions.defendPoints)}</DetailRow>
      </RowGroup>
    </RuleSection>
  );
}

function RouletteSection({ roulette }: Pick<Policy, 'roulette'>) {
  const { t, format } = useCopy();
  const extraSpinRules = roulette.maxExtraSpinsPerDay > 0 ? [t('policy.extraSpinsRule', roulette)] : [];
  return (
    <RuleSection
      title={t('policy.rouletteHeading')}
      rules={[t('policy.rouletteRule', roulette), ...extraSpinRules]}
    >
      <RowGroup>
        {roulette.prizes.map(({ points, percent }) => (
          <DetailRow key={points} label={format.points(points)}>
            {format.number(percent)}%
          </DetailRow>
        ))}
      </RowGroup>
    </RuleSection>
  );
}

export function PolicySections({ policy }: { policy: Policy }) {
  const translator = useCopy();
  const { t } = translator;
  const { missions, roulette, gauge, bonuses, ads, photos, operator } = policy;
  const minimum = bonuses.rankBonusMinimum;
  return (
    <>
      <PointsSection missions={missions} />
      <RouletteSection roulette={roulette} />
      <RuleSection
        title={t('policy.gaugeHeading')}
        rules={[
          t('policy.gaugeTargetRule', gauge),
          t('policy.gaugeFillRule'),
          t('policy.artistChangeRule', gauge),
        ]}
      />
      <RuleSection
        title={t('policy.rankingHeading')}
        rules={[
          t('policy.rankRule'),
          t('policy.rankBonusRule', bonuses),
          minimum
            ? t('policy.bonusMinimumRule', { minimum: describeBonusMinimum(translator, minimum) })
            : t('policy.noBonusMinimumRule'),
          t('policy.defendRule', missions),
          t('policy.newFanBonusRule', bonuses),
        ]}
      />
      <RuleSection
        title={t('policy.adsHeading')}
        rules={[
          t('common.everyGaugeWins'),
          t('policy.adTimingRule', ads),
          t('policy.adStationRule'),
          t('policy.adDesignRule'),
          t('policy.adOwedRule'),
        ]}
      />
      <RuleSection
        title={t('policy.photosHeading')}
        rules={[t('policy.profileImageRule'), t('policy.photoReportRule', photos)]}
      />
      <RuleSection
        title={t('policy.operatorsHeading')}
        rules={[
          t('common.independenceStatement'),
          t('policy.noOfficialAccountRule'),
          t('policy.operatorLimitRule'),
          t('policy.rightsRule'),
          t('policy.hiddenArtistRule'),
        ]}
      />
      <OperatorSection operator={operator} />
    </>
  );
}
