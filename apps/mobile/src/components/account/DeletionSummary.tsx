import Ban from 'lucide-react-native/icons/ban';
import Coins from 'lucide-react-native/icons/coins';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import TrainFront from 'lucide-react-native/icons/train-front';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { Callout } from '../ui/Callout';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';

export function DeletionSummary() {
  const { t } = useCopy();
  const { points, suspensionReason } = useProfile();
  return (
    <>
      <Callout tone="warning" message={t('account.deleteWarning')} />
      <Section title={t('account.lostSection')}>
        <RowGroup>
          <MenuRow
            icon={Coins}
            title={t('account.lostPoints', { points })}
            description={t('account.lostPointsHint')}
          />
          <MenuRow
            icon={Images}
            title={t('account.lostContent')}
            description={t('account.lostContentHint')}
          />
          <MenuRow
            icon={UserRound}
            title={t('account.lostProfile')}
            description={t('account.lostProfileHint')}
          />
        </RowGroup>
      </Section>
      <Section title={t('account.keptSection')}>
        <RowGroup>
          <MenuRow
            icon={TrainFront}
            title={t('account.keptFills')}
            description={t('account.keptFillsHint')}
          />
          <MenuRow
            icon={KeyRound}
            title={t('account.keptIdentity')}
            description={t('account.keptIdentityHint')}
          />
          {suspensionReason !== null && (
            <MenuRow
              icon={Ban}
              title={t('account.keptSuspension')}
              description={t('account.keptSuspensionHint')}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
