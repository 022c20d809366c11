import type { PhotoDetail } from '@cheerline/shared/api/endpoints/board';
import { useMutation } from '@tanstack/react-query';
import { api, queries } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { invalidateScopes, queryClient } from '@/lib/api/query-client';

/** Shows a PICK at once, and reverts to the server's state when the request fails. */
export function usePick(photo: PhotoDetail) {
  const { mutate, isPending, variables } = useMutation({
    // A shared scope sends quick successive taps in order.
    scope: { id: `pick:${photo.id}` },
    mutationFn: (isPicked: boolean) =>
      (isPicked ? api.pickPhoto : api.withdrawPick)({ params: { id: photo.id } }),
    onSuccess: (pickState) => {
      queryClient.setQueryData(queries.board.getPhoto(photo.id).queryKey, { ...photo, ...pickState });
    },
    onError: showErrorToast,
    onSettled: () => invalidateScopes('board'),
  });

  const isPicked = isPending ? variables : photo.isPicked;
  return {
    isPicked,
    pickCount: photo.picks + Number(isPicked) - Number(photo.isPicked),
    togglePick: () => mutate(!isPicked),
  };
}
