import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { View } from 'react-native';
import { buildPublicLink } from '@/lib/api/server-url';
import { shareLink, shareViewAsImage } from '@/lib/device/sharing';
import { showToast } from '@/lib/stores/toast';
import { useCopy } from '../app/useCopy';

/** Pass `cardRef` to a `ShareCard`. */
export function useShareCard(fileName: string) {
  const { t } = useCopy();
  const cardRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (card: View) => shareViewAsImage(card, `cheerline-${fileName}`),
    onSuccess: (result) => {
      if (result === 'downloaded') showToast(t('common.imageSaved'));
    },
    onError: () => showToast(t('common.shareFailed')),
  });

  function shareCard(): void {
    if (cardRef.current) mutate(cardRef.current);
  }
  return { cardRef, shareCard, isSharing: isPending };
}

/** Returns a function that shares a link to an app route. */
export function useShareLink() {
  const { t } = useCopy();
  return useMutation({
    mutationFn: ({ route, message }: { route: string; message: string }) =>
      shareLink(buildPublicLink(route), message),
    onSuccess: (result) => {
      if (result === 'copied') showToast(t('common.linkCopied'));
    },
    onError: () => showToast(t('common.shareFailed')),
  }).mutate;
}
