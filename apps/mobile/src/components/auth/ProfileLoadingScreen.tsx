import { useQuery } from '@tanstack/react-query';
import { queries } from '@/lib/api/client';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryFallback } from '../ui/QueryView';
import { Screen } from '../ui/Screen';

/** Shown when a token exists without a cached profile. The iOS keychain, for example, survives a reinstall. */
export function ProfileLoadingScreen() {
  const profileQuery = useQuery(queries.profile.getOwn());
  return (
    <Screen>
      <QueryFallback query={profileQuery} placeholder={<CardPlaceholder bodyHeight={200} />} />
    </Screen>
  );
}
