import type { PhotoDetail } from '@cheerline/shared/api/endpoints/board';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { BlockDialog, DeleteDialog, ReportDialog } from './PhotoDialogs';

const DIALOGS = { report: ReportDialog, block: BlockDialog, delete: DeleteDialog };

export function PhotoActions({ photo }: { photo: PhotoDetail }) {
  const { t } = useCopy();
  const isOwn = useProfile().id === photo.poster.id;
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialogName && DIALOGS[dialogName];

  return (
    <RowGroup>
      {isOwn ? (
        <MenuRow icon={Trash} title={t('board.delete')} onPress={() => setDialogName('delete')} />
      ) : (
        <>
          <MenuRow
            icon={Flag}
            title={t(photo.isReported ? 'board.reported' : 'board.report')}
            description={t('board.reportHint')}
            onPress={photo.isReported ? undefined : () => setDialogName('report')}
          />
          <MenuRow
            icon={UserX}
            title={t('board.block')}
            description={t('board.blockHint')}
            onPress={() => setDialogName('block')}
          />
        </>
      )}
      {OpenDialog && <OpenDialog photo={photo} onClose={() => setDialogName(null)} />}
    </RowGroup>
  );
}
