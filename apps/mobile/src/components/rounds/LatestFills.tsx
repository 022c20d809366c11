import type { GaugeEntry } from '@cheerline/shared/api/endpoints/rounds';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCopy } from '@/hooks/app/useCopy';
import { useLatestEntries } from '@/hooks/gauge/useLatestEntries';
import { useServerClockStore } from '@/lib/stores/server-clock';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { RowsPlaceholder } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { SupporterRow } from './SupporterRow';

const BONUS_ICONS = { rankBonus: TrendingUp, newFanBonus: UserPlus };

function useRelativeTime(instant: string): string {
  const { t, format } = useCopy();
  const minutes = useServerClockStore(({ now }) => differenceInMinutes(now, instant));
  if (minutes < 1) return t('rounds.justNow');
  return minutes < minutesInHour ? t('rounds.minutesAgo', { minutes }) : format.dateTime(instant);
}

/** `showsRound` explains why a fill that crossed a target appears as two entries. */
function EntryRow({ entry, showsRound }: { entry: GaugeEntry; showsRound: boolean }) {
  const { round, kind, amount, supporter, isOwn, createdAt } = entry;
  const { t, format } = useCopy();
  const time = useRelativeTime(createdAt);
  const description = showsRound ? `${time} · ${t('gauge.round', { round })}` : time;
  const amountText = `+${format.points(amount)}`;
  if (kind === 'fan')
    return (
      <SupporterRow supporter={supporter} isOwn={isOwn} description={description} amountText={amountText} />
    );
  return (
    <MenuRow
      icon={BONUS_ICONS[kind]}
      title={t(`rounds.${kind}`)}
      description={description}
      trailing={
        <AppText variant="strong" color="rise" isTabular>
          {amountText}
        </AppText>
      }
    />
  );
}

export function LatestFills({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const query = useLatestEntries(artistId);
  return (
    <Section title={t('rounds.latestTitle')}>
      <QueryView query={query} placeholder={<RowsPlaceholder rowCount={3} />}>
        {({ entries }) => (
          <RowGroup>
            {entries.length === 0 && (
              <MenuRow
                icon={TrainFront}
                title={t('rounds.noFillsTitle')}
                description={t('rounds.emptyBody')}
              />
            )}
            {entries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                showsRound={entries.some(({ round }) => round !== entry.round)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
