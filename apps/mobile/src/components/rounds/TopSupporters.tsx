import type { TopSupporter } from '@cheerline/shared/api/endpoints/rounds';
import { router, usePathname } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useCopy } from '@/hooks/app/useCopy';
import { useEntryLinkStore } from '@/lib/stores/entry-link';
import { Callout } from '../ui/Callout';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { SupporterRow } from './SupporterRow';

function SignInPrompt() {
  const { t } = useCopy();
  const destination = usePathname();
  function startSignIn(): void {
    void useEntryLinkStore.setState({ destination });
    router.push('/welcome');
  }
  return (
    <Callout
      icon={Lock}
      message={t('rounds.supportersNeedSignIn')}
      action={{ label: t('rounds.signIn'), onPress: startSignIn }}
    />
  );
}

/** `supporters` is null for a signed-out viewer. */
export function TopSupporters({ supporters }: { supporters: TopSupporter[] | null }) {
  const { t, format } = useCopy();
  if (supporters === null) {
    return (
      <Section title={t('rounds.topSupportersTitle')}>
        <SignInPrompt />
      </Section>
    );
  }
  return (
    <Section
      title={t('rounds.topSupportersTitle')}
      action={{ label: t('rounds.nameSettings'), onPress: () => router.push('/settings') }}
    >
      <RowGroup>
        {supporters.map(({ rank, amount, supporter, isOwn }, index) => (
          <SupporterRow
            key={index}
            supporter={supporter}
            isOwn={isOwn}
            description={format.rank(rank)}
            amountText={format.points(amount)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
