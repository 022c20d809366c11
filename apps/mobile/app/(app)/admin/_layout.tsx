import { Redirect, Stack } from 'expo-router';
import { useProfile } from '@/hooks/auth/useProfile';

export default function AdminLayout() {
  const { role } = useProfile();
  return role === 'operator' ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />;
}
