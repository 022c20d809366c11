import type { FanSummary } from '@cheerline/shared/api/endpoints/board';
import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import { ProfileImage } from '../ui/ProfileImage';

export function FanImage({ fan: { id, nickname, photoUrl } }: { fan: FanSummary }) {
  return <ProfileImage subject={{ id, name: nickname, imageUrl: photoUrl && toThumbnailUrl(photoUrl) }} />;
}
