import { useQuery } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { ProfileLoadingScreen } from '@/components/auth/ProfileLoadingScreen';
import { useProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';

export default function AdminLayout() {
  // The stored profile can predate a grant of the role, so the redirect waits for the server's profile.
  const storedProfile = useProfile();
  const { data: profile = storedProfile, isPending, isPaused } = useQuery(queries.profile.getOwn());

  if (profile.role === 'operator') return <Stack screenOptions={{ headerShown: false }} />;
  return isPending && !isPaused ? <ProfileLoadingScreen /> : <Redirect href="/" />;
}
