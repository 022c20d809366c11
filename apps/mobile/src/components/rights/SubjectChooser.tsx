import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { spacing } from '@/theme';
import { ArtistSearchList } from '../artists/ArtistSearchList';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { SegmentedTabs } from '../ui/SegmentedTabs';

/** Boards need an account, so a requester who starts here describes a photo instead of selecting it. */
const SUBJECT_TYPES = ['artist', 'campaign', 'board'] as const;

export function SubjectChooser() {
  const { t } = useCopy();
  const [subjectType, setSubjectType] = useState<(typeof SUBJECT_TYPES)[number]>('artist');

  function selectArtist({ id }: Artist): void {
    const params = subjectType === 'campaign' ? { artistId: id } : { subjectType, subjectId: id };
    router.push({ pathname: '/rights-request', params });
  }

  return (
    <>
      <Column style={styles.question}>
        <Column gap="none">
          <AppText role="heading" variant="heading">
            {t('rights.chooseSubject')}
          </AppText>
          <AppText variant="caption" color="quiet">
            {t('rights.chooseSubjectHint')}
          </AppText>
        </Column>
        <SegmentedTabs
          value={subjectType}
          onChange={setSubjectType}
          options={SUBJECT_TYPES.map((value) => ({ value, label: t(`rights.${value}Tab`) }))}
        />
      </Column>
      <ArtistSearchList onSelect={selectArtist} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
