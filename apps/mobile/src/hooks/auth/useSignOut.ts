import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { endSession } from '@/lib/api/session';
import { settlePendingWrites } from '@/lib/api/settle-pending-writes';

/** Needs the server's confirmation, since a session that is only forgotten locally would keep receiving pushes. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => settlePendingWrites().then(() => api.signOut()),
    onSuccess: endSession,
    onError: showErrorToast,
  });
}
