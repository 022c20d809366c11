import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCopy } from '@/hooks/app/useCopy';
import { LinkSection, type MenuLink } from '../ui/LinkSection';

const TOOL_LINKS: MenuLink[] = [
  { icon: Megaphone, titleKey: 'notices.title', descriptionKey: 'admin.noticesHint', href: '/admin/notices' },
  {
    icon: Target,
    titleKey: 'targets.title',
    descriptionKey: 'admin.targetsHint',
    href: '/admin/targets',
  },
  {
    icon: TrendingUp,
    titleKey: 'campaigns.forecastTitle',
    descriptionKey: 'admin.forecastHint',
    href: '/admin/forecast',
  },
  {
    icon: CalendarCheck,
    titleKey: 'ranking.closesTitle',
    descriptionKey: 'admin.closesHint',
    href: '/admin/closes',
  },
  {
    icon: MicVocal,
    titleKey: 'rights.artistsTitle',
    descriptionKey: 'admin.artistsHint',
    href: '/admin/artists',
  },
  {
    icon: UsersRound,
    titleKey: 'moderation.accountsTitle',
    descriptionKey: 'admin.accountsHint',
    href: '/admin/accounts',
  },
  { icon: ScrollText, titleKey: 'policy.logTitle', descriptionKey: 'admin.logHint', href: '/admin/log' },
];

export function ToolLinks() {
  const { t } = useCopy();
  return <LinkSection title={t('admin.tools')} links={TOOL_LINKS} />;
}
