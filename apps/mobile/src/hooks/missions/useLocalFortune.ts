import type { DayKey } from '@cheerline/shared/rules/calendar';
import { buildFortuneSeed, deriveFortune, type Fortune } from '@cheerline/shared/rules/fortune';
import { useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useProfile } from '../auth/useProfile';

/** Computes the fortune on the device, so that its card need not wait for the claim's response. */
export function useLocalFortune(dayKey: DayKey, isEnabled: boolean): Fortune | undefined {
  const seed = buildFortuneSeed(useProfile().id, dayKey);
  const { data } = useQuery({
    queryKey: ['missions', 'localFortune', seed],
    queryFn: async () => deriveFortune(await digestStringAsync(CryptoDigestAlgorithm.SHA256, seed)),
    enabled: isEnabled,
    staleTime: Infinity,
  });
  return isEnabled ? data : undefined;
}
