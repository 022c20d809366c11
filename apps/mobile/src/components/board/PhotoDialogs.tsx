import type { PhotoDetail } from '@cheerline/shared/api/endpoints/board';
import { REPORT_REASONS, type ReportReason } from '@cheerline/shared/rules/photos';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { api } from '@/lib/api/client';
import { Callout } from '../ui/Callout';
import { RadioField } from '../ui/ChoiceFields';
import { Dialog } from '../ui/Dialog';
import { returnToBoard } from './navigation';

interface PhotoDialogProps {
  photo: PhotoDetail;
  onClose: () => void;
}

interface PhotoAction {
  label: string;
  successMessage: string;
  /** Undefined while the dialog's input is incomplete. */
  sendRequest?: () => Promise<unknown>;
}

/** Returns the `Dialog` props that send a request and then return to the board. */
function usePhotoAction(
  { photo, onClose }: PhotoDialogProps,
  { label, successMessage, sendRequest }: PhotoAction,
) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => {
      onClose();
      returnToBoard(photo.artistId, successMessage);
    },
  });
  return {
    error,
    onCancel: onClose,
    confirm: {
      label,
      variant: 'danger' as const,
      requiresNetwork: true,
      isDisabled: !sendRequest,
      isLoading: isPending,
      onPress: () => mutate(),
    },
  };
}

export function ReportDialog(props: PhotoDialogProps) {
  const { t } = useCopy();
  const [reason, setReason] = useState<ReportReason>();
  const dialogProps = usePhotoAction(props, {
    label: t('board.sendReport'),
    successMessage: t('board.reportSent'),
    sendRequest: reason && (() => api.reportPhoto({ body: { photoId: props.photo.id, reason } })),
  });
  return (
    <Dialog title={t('board.report')} {...dialogProps}>
      <RadioField
        label={t('board.reportReasonLabel')}
        value={reason}
        onChange={setReason}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`board.reportReason.${value}`),
          description: t(`board.reportReasonHint.${value}`),
        }))}
      />
    </Dialog>
  );
}

export function BlockDialog(props: PhotoDialogProps) {
  const { t } = useCopy();
  const { id, poster } = props.photo;
  const dialogProps = usePhotoAction(props, {
    label: t('board.confirmBlock'),
    successMessage: t('board.blocked', poster),
    sendRequest: () => api.blockPoster({ body: { photoId: id } }),
  });
  return <Dialog title={t('board.blockTitle', poster)} message={t('board.blockBody')} {...dialogProps} />;
}

export function DeleteDialog(props: PhotoDialogProps) {
  const { t } = useCopy();
  const dialogProps = usePhotoAction(props, {
    label: t('board.confirmDelete'),
    successMessage: t('board.deleted'),
    sendRequest: () => api.deletePhoto({ params: { id: props.photo.id } }),
  });
  return (
    <Dialog title={t('board.deleteTitle')} message={t('board.deleteBody')} {...dialogProps}>
      {props.photo.isRewardReversible && <Callout tone="warning" message={t('board.deleteReversal')} />}
    </Dialog>
  );
}
