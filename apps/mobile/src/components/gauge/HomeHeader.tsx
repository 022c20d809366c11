import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useOwnArtist } from '@/hooks/artists/useOwnArtist';
import { TitleHeader } from '../ui/Headers';
import { ProfileImage } from '../ui/ProfileImage';

export function HomeHeader({ trailing }: { trailing?: ReactNode }) {
  const { t } = useCopy();
  const artist = useOwnArtist();
  if (!artist)
    return <TitleHeader eyebrow={t('common.appName')} title={t('common.tabHome')} trailing={trailing} />;
  return (
    <TitleHeader
      eyebrow={t('gauge.homeEyebrow')}
      title={artist.name}
      leading={<ProfileImage subject={artist} size={44} />}
      trailing={trailing}
    />
  );
}
