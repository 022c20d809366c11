import { getStationName } from '@cheerline/shared/copy/campaign-text';
import {
  findListedStation,
  searchListedStations,
  SUBWAY_LINES,
  type Station,
  type SubwayLine,
} from '@cheerline/shared/rules/stations';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { AnnouncementFormState } from '@/hooks/ads/useAnnouncementForm';
import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../../ui/AppText';
import { FieldFrame } from '../../ui/FieldFrame';
import { InputField } from '../../ui/InputField';
import { Row } from '../../ui/Layout';
import { TapTarget } from '../../ui/TapTarget';
import { TextButton } from '../../ui/TextButton';
import { LineBadge } from '../LineBadge';
import { StationSign } from '../StationSign';

const COLLAPSED_SUGGESTION_COUNT = 6;

function StationSuggestions({
  stations,
  onSelect,
}: {
  stations: Station[];
  onSelect: (name: string) => void;
}) {
  const copy = useCopy();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStations = isExpanded ? stations : stations.slice(0, COLLAPSED_SUGGESTION_COUNT);
  return (
    <Row canWrap>
      {visibleStations.map((station) => (
        <TapTarget
          key={station.name}
          style={styles.chip}
          onPress={() => onSelect(getStationName(copy, station))}
        >
          <AppText variant="label">{getStationName(copy, station)}</AppText>
        </TapTarget>
      ))}
      {visibleStations.length < stations.length && (
        <TextButton
          label={copy.t('campaigns.showAllStations', { stationCount: stations.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}

function LinesField({ value, onChange }: FieldBinding<SubwayLine[]>) {
  const { t } = useCopy();
  return (
    <FieldFrame label={t('campaigns.linesLabel')}>
      <Row canWrap>
        {SUBWAY_LINES.map((line) => {
          const isChecked = value.includes(line);
          return (
            <TapTarget
              key={line}
              role="checkbox"
              aria-checked={isChecked}
              style={[styles.chip, isChecked && styles.checkedChip]}
              onPress={() => onChange(isChecked ? value.filter((other) => other !== line) : [...value, line])}
            >
              <LineBadge line={line} />
              {isChecked && <Check size={16} strokeWidth={3} color={colors.accent} />}
            </TapTarget>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

export function StationFields({ form }: { form: AnnouncementFormState }) {
  const { t } = useCopy();
  const stationField = form.bindField('station');
  const listedStation = findListedStation(stationField.value);
  const suggestions = listedStation ? [] : searchListedStations(stationField.value);
  const isUnlisted = !listedStation && stationField.value.trim() !== '';

  return (
    <>
      <InputField
        {...stationField}
        label={t('campaigns.stationLabel')}
        placeholder={t('campaigns.stationPlaceholder')}
        hint={isUnlisted && suggestions.length === 0 ? t('campaigns.unlistedStation') : undefined}
        autoCorrect={false}
      />
      {listedStation && <StationSign station={listedStation} />}
      {suggestions.length > 0 && (
        <StationSuggestions stations={suggestions} onSelect={stationField.onChange} />
      )}
      {isUnlisted && (
        <>
          <InputField
            {...form.bindField('stationKoreanName')}
            label={t('campaigns.koreanNameLabel')}
            isOptional
          />
          <LinesField {...form.bindField('stationLines')} />
        </>
      )}
      <InputField
        {...form.bindField('location')}
        label={t('campaigns.locationLabel')}
        placeholder={t('campaigns.locationPlaceholder')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checkedChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
