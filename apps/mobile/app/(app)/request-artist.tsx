import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { ArtistRequestForm } from '@/components/artist-requests/ArtistRequestForm';
import { ArtistRequestRow } from '@/components/artist-requests/ArtistRequestRow';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { RowsPlaceholder } from '@/components/ui/Placeholders';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function RequestArtistScreen() {
  const { t } = useCopy();
  const requestsQuery = useInfiniteQuery(queries.artistRequests.listOwn());
  const hasRequests = Boolean(requestsQuery.data?.pages[0]?.items.length);
  // Changing the key empties the form.
  const [formKey, setFormKey] = useState(0);

  return (
    <Screen layout="list" header={<BackHeader title={t('artistRequests.title')} />}>
      <PagedList
        query={requestsQuery}
        header={
          <>
            <ArtistRequestForm key={formKey} onSent={() => setFormKey(formKey + 1)} />
            {hasRequests && <Section title={t('artistRequests.ownRequests')} />}
          </>
        }
        placeholder={<RowsPlaceholder rowCount={1} />}
        emptyState={null}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <ArtistRequestRow
            request={request}
            onPress={
              request.artistId === null
                ? undefined
                : () => router.dismissTo(`/pick-artist?artistId=${request.artistId}`)
            }
          />
        )}
      />
    </Screen>
  );
}
