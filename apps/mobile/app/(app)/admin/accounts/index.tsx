import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { AccountRow } from '@/components/moderation/AccountRow';
import { BackHeader } from '@/components/ui/Headers';
import { InputField } from '@/components/ui/InputField';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { colors } from '@/theme';

export default function AccountSearchScreen() {
  const { t } = useCopy();
  const [searchInput, setSearchInput] = useState('');
  const search = searchInput.trim();
  const accountsQuery = useInfiniteQuery({
    ...queries.moderation.searchAccounts(search),
    placeholderData: keepPreviousData,
  });

  return (
    <Screen layout="list" header={<BackHeader title={t('moderation.accountsTitle')} fallback="/admin" />}>
      <PagedList
        query={accountsQuery}
        header={
          <>
            <InputField
              label={t('moderation.searchLabel')}
              isLabelHidden
              placeholder={t('moderation.searchPlaceholder')}
              leading={<Search size={18} color={colors.quiet} />}
              value={searchInput}
              onChange={setSearchInput}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
            />
            {search === '' && <Section title={t('moderation.suspendedAccounts')} />}
          </>
        }
        getKey={(account) => account.id}
        renderItem={(account) => (
          <AccountRow account={account} onPress={() => router.push(`/admin/accounts/${account.id}`)} />
        )}
        emptyState={
          <StateMessage
            icon={UserSearch}
            title={t(search === '' ? 'moderation.noSuspensionsTitle' : 'moderation.noMatchTitle')}
            message={t('moderation.searchHint')}
          />
        }
      />
    </Screen>
  );
}
