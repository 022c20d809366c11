import { useIsFocused } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useOwnArtist } from '@/hooks/artists/useOwnArtist';
import { useProfile } from '@/hooks/auth/useProfile';
import { useFillRecovery, useUnconfirmedFill } from '@/hooks/fill/useUnconfirmedFill';
import { dismissFillOutcome, useFillOutcome } from '@/lib/fill/fill-store';
import { closeFillSheet, useFillSheetStore } from '@/lib/stores/fill-sheet';
import { Sheet, SheetTitle } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { FillForm } from './FillForm';
import { FillReceiptView } from './FillReceiptView';
import { pushFromFillSheet } from './sheet-navigation';
import { UnconfirmedFillView } from './UnconfirmedFillView';

function FillSheetContent() {
  const { t } = useCopy();
  const { artistId } = useProfile();
  const isArtistHidden = useOwnArtist()?.status === 'hidden';
  const unconfirmedFill = useUnconfirmedFill();
  const outcome = useFillOutcome();
  // Closing the sheet acknowledges the outcome that it showed.
  useEffect(() => dismissFillOutcome, []);

  if (unconfirmedFill) return <UnconfirmedFillView fill={unconfirmedFill} />;
  if (outcome?.receipt) return <FillReceiptView artistId={outcome.artistId} receipt={outcome.receipt} />;
  if (artistId !== null && !isArtistHidden) return <FillForm key={artistId} artistId={artistId} />;
  return (
    <>
      <SheetTitle title={t('fill.submitEmpty')} onClose={closeFillSheet} />
      <StateMessage
        icon={Heart}
        title={t(isArtistHidden ? 'fill.hiddenTitle' : 'artists.noArtistTitle')}
        message={t(isArtistHidden ? 'errors.artistHidden' : 'artists.noArtistBody')}
        action={{ label: t('artists.chooseArtist'), onPress: () => pushFromFillSheet('/pick-artist') }}
      />
    </>
  );
}

/** Mounted by the signed-in layout. Open it with `openFillSheet`. */
export function FillSheet() {
  const { t } = useCopy();
  const isOpen = useFillSheetStore((state) => state.isOpen);
  // A public page can cover that layout and push a second instance of it.
  const isFocused = useIsFocused();
  useFillRecovery();
  return (
    <Sheet isOpen={isOpen && isFocused} label={t('fill.submitEmpty')} onClose={closeFillSheet}>
      <FillSheetContent />
    </Sheet>
  );
}
