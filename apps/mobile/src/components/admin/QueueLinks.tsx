import type { AdminOverview } from '@cheerline/shared/api/endpoints/admin';
import { formatCappedCount, QUEUE_COUNT_CAP } from '@cheerline/shared/rules/capped-count';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import TrainFront from 'lucide-react-native/icons/train-front';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCopy } from '@/hooks/app/useCopy';
import { Badge } from '../ui/Badge';
import { LinkSection, type MenuLink } from '../ui/LinkSection';

type WaitingCounts = AdminOverview['waitingCounts'];

const QUEUE_LINKS: (MenuLink & { queue: keyof WaitingCounts })[] = [
  {
    queue: 'artistRequests',
    icon: UserPlus,
    titleKey: 'artistRequests.queueTitle',
    descriptionKey: 'artistRequests.queueHint',
    href: '/admin/artist-requests',
  },
  {
    queue: 'campaigns',
    icon: TrainFront,
    titleKey: 'admin.campaignsLink',
    descriptionKey: 'admin.campaignsHint',
    href: '/admin/campaigns',
  },
  {
    queue: 'reports',
    icon: Flag,
    titleKey: 'moderation.reportsTitle',
    descriptionKey: 'admin.reportsHint',
    href: '/admin/reports',
  },
  {
    queue: 'rightsRequests',
    icon: Scale,
    titleKey: 'rights.queueTitle',
    descriptionKey: 'admin.rightsRequestsHint',
    href: '/admin/rights-requests',
  },
  {
    queue: 'inquiries',
    icon: MessageCircle,
    titleKey: 'inquiries.queueTitle',
    descriptionKey: 'admin.inquiriesHint',
    href: '/admin/inquiries',
  },
];

function WaitingBadge({ count }: { count: number | undefined }) {
  if (count === undefined) return <Badge label="–" />;
  return <Badge tone={count > 0 ? 'accent' : 'neutral'} label={formatCappedCount(count, QUEUE_COUNT_CAP)} />;
}

/** The links work while `waitingCounts` is still undefined. */
export function QueueLinks({ waitingCounts }: { waitingCounts: WaitingCounts | undefined }) {
  const { t } = useCopy();
  const links = QUEUE_LINKS.map(({ queue, ...link }) => ({
    ...link,
    trailing: <WaitingBadge count={waitingCounts?.[queue]} />,
  }));
  return <LinkSection title={t('admin.queues')} links={links} />;
}
