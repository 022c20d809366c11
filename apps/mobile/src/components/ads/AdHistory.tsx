import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';

const CHANGE_ICONS = {
  announced: Megaphone,
  updated: CalendarClock,
  requeued: Undo2,
  designWithdrawn: ImageOff,
};

export function AdHistory({ changes }: Pick<CampaignDetail, 'changes'>) {
  const { t, format, language } = useCopy();
  if (changes.length === 0) return null;
  return (
    <Section title={t('campaigns.historyTitle')}>
      <RowGroup>
        {changes.map(({ version, kind, summary, reason, date }) => (
          <MenuRow
            key={version}
            icon={CHANGE_ICONS[kind]}
            title={`${t(`campaigns.${kind}Heading`)} · ${format.shortDate(date)}`}
            description={[summary[language], reason && t('campaigns.changeReason', { reason })]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
