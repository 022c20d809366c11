import { useInfiniteQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { queries } from '@/lib/api/client';
import { colors, radii, spacing } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { FieldFrame } from '../ui/FieldFrame';
import { Row } from '../ui/Layout';
import { PlaceholderBlock } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { TapTarget } from '../ui/TapTarget';
import { TextButton } from '../ui/TextButton';

/** Lets the operator select the photo that a requester could only describe. */
export function BoardPhotoField({
  artistId,
  value,
  onChange,
  error,
}: FieldBinding<string | null> & { artistId: string }) {
  const { t } = useCopy();
  const photosQuery = useInfiniteQuery(queries.rights.listBoardPhotos(artistId));
  const isEmpty = photosQuery.data?.pages[0]?.items.length === 0;

  return (
    <FieldFrame
      label={t('rights.photoLabel')}
      hint={isEmpty ? t('rights.noPhotos') : undefined}
      error={error}
    >
      <QueryView query={photosQuery} placeholder={<PlaceholderBlock height={104} />}>
        {({ pages }) => (
          <Row role="radiogroup" aria-label={t('rights.photoLabel')} gap="none" canWrap>
            {pages
              .flatMap((page) => page.items)
              .map(({ id, url, caption }) => (
                <TapTarget
                  key={id}
                  role="radio"
                  aria-checked={id === value}
                  onPress={() => onChange(id)}
                  style={styles.cell}
                >
                  <MediaImage
                    url={url}
                    alt={caption || t('rights.photoSubject')}
                    isThumbnail
                    isPrivate
                    style={styles.image}
                  />
                  {id === value && (
                    <View style={styles.selection}>
                      <Check size={32} strokeWidth={3} color={colors.onDark} />
                    </View>
                  )}
                </TapTarget>
              ))}
          </Row>
        )}
      </QueryView>
      {photosQuery.hasNextPage && (
        <TextButton
          label={t('rights.morePhotos')}
          isDisabled={photosQuery.isFetchingNextPage}
          onPress={() => void photosQuery.fetchNextPage()}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  image: { flex: 1, borderRadius: radii.control },
  selection: {
    position: 'absolute',
    inset: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
  },
});
