import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { setProfile } from '@/lib/api/session';

export function useChooseArtist() {
  return useMutation({
    mutationFn: (artistId: string) => api.chooseArtist({ body: { artistId } }),
    onSuccess: (profile) => {
      setProfile(profile);
      void queryClient.invalidateQueries();
      router.dismissTo('/');
    },
  });
}
