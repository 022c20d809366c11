import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { DefaultTargetCard } from '@/components/targets/DefaultTargetCard';
import { BackHeader } from '@/components/ui/Headers';
import { MenuRow } from '@/components/ui/MenuRow';
import { PagedList } from '@/components/ui/PagedList';
import { ProfileImage } from '@/components/ui/ProfileImage';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function TargetsScreen() {
  const { t, format } = useCopy();
  const targetsQuery = useInfiniteQuery(queries.targets.listAll());
  return (
    <Screen layout="list" header={<BackHeader title={t('targets.title')} fallback="/admin" />}>
      <PagedList
        query={targetsQuery}
        getKey={({ artist }) => artist.id}
        header={
          <>
            <DefaultTargetCard targets={targetsQuery.data?.pages[0]} />
            <Section
              title={t('targets.ownSection')}
              action={{
                label: t('targets.addOwn'),
                onPress: () => router.push('/admin/targets/choose-artist'),
              }}
            />
          </>
        }
        renderItem={({ artist, target, reason }) => (
          <MenuRow
            leading={<ProfileImage subject={artist} />}
            title={`${artist.name} · ${format.points(target)}`}
            description={reason}
            onPress={() => router.push(`/admin/targets/${artist.id}`)}
          />
        )}
        emptyState={
          <StateMessage
            icon={Target}
            title={t('targets.ownEmptyTitle')}
            message={t('targets.ownEmptyBody')}
          />
        }
      />
    </Screen>
  );
}
