import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import { useProfile } from '@/hooks/auth/useProfile';
import { ProfileImage } from '../ui/ProfileImage';

export function OwnProfileImage({ size, isPhotoHidden }: { size: number; isPhotoHidden?: boolean }) {
  const { id, nickname, photoUrl } = useProfile();
  const imageUrl = photoUrl === null || isPhotoHidden ? null : toThumbnailUrl(photoUrl);
  return <ProfileImage size={size} subject={{ id, name: nickname, imageUrl }} />;
}
