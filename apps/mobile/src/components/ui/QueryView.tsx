import { isClientError } from '@cheerline/shared/api';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { getErrorMessage } from '@/lib/api/error-message';
import { queryClient } from '@/lib/api/query-client';
import { colors } from '@/theme';
import { AppText } from './AppText';
import { Callout } from './Callout';
import { Column, Row } from './Layout';
import { NotFoundMessage } from './NotFoundMessage';
import { StateMessage } from './StateMessage';

const SLOW_REQUEST_THRESHOLD_MS = 2500;

type QueryState = Pick<UseQueryResult, 'error' | 'fetchStatus'>;

/** The server answers 404 for a removed record, and 400 for the malformed id of a truncated link. */
function isNotFoundError(error: unknown): boolean {
  return isClientError(error) && [400, 404].includes(error.status);
}

/** An outage fails every query of a screen, so one tap retries them all. */
function retryFailedQueries(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}

function LoadingView({ placeholder }: { placeholder: ReactNode }) {
  const { t } = useCopy();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {isSlow && (
        <Row justify="center">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText variant="caption" color="quiet">
            {t('common.slowLoading')}
          </AppText>
        </Row>
      )}
      {placeholder}
    </Column>
  );
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryFallback({ query, placeholder }: { query: QueryState; placeholder: ReactNode }) {
  const { t } = useCopy();
  if (query.fetchStatus === 'paused')
    return <StateMessage icon={WifiOff} title={t('common.offlineTitle')} message={t('common.offlineBody')} />;
  if (!query.error || query.fetchStatus === 'fetching') return <LoadingView placeholder={placeholder} />;
  if (isNotFoundError(query.error)) return <NotFoundMessage message={t('errors.notFound')} />;
  return (
    <StateMessage
      icon={CircleAlert}
      title={t('common.loadFailedTitle')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: retryFailedQueries }}
    />
  );
}

export function StaleDataNotice({ query }: { query: QueryState }) {
  const { t } = useCopy();
  if (!query.error || query.fetchStatus === 'paused') return null;
  return (
    <Callout
      tone="warning"
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: retryFailedQueries }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  /** A skeleton in the shape of the content. */
  placeholder: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data first, unless the server reports that it no longer exists. */
export function QueryView<Data>({ query, placeholder, children }: QueryViewProps<Data>) {
  if (query.data === undefined || isNotFoundError(query.error))
    return <QueryFallback query={query} placeholder={placeholder} />;
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
