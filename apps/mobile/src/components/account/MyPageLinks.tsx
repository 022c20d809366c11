import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { LinkSection, type MenuLink } from '../ui/LinkSection';

const OPERATOR_LINKS: MenuLink[] = [{ icon: Wrench, titleKey: 'admin.title', href: '/admin' }];
const ACTIVITY_LINKS: MenuLink[] = [
  { icon: Coins, titleKey: 'points.title', href: '/points' },
  { icon: Ticket, titleKey: 'campaigns.ticketsTitle', href: '/tickets' },
  { icon: UserPlus, titleKey: 'account.inviteTitle', href: '/invite-friends' },
  { icon: MicVocal, titleKey: 'artistRequests.title', href: '/request-artist' },
];
const SUPPORT_LINKS: MenuLink[] = [
  {
    icon: Settings,
    titleKey: 'account.settingsTitle',
    descriptionKey: 'account.settingsHint',
    href: '/settings',
  },
  { icon: MessageCircle, titleKey: 'inquiries.title', href: '/inquiries' },
  { icon: Megaphone, titleKey: 'notices.title', href: '/notices' },
  { icon: Ban, titleKey: 'board.blockedFans', href: '/blocked' },
];
const ABOUT_LINKS: MenuLink[] = [
  { icon: ShieldCheck, titleKey: 'policy.independenceTitle', href: '/independence' },
  { icon: BookOpen, titleKey: 'policy.title', href: '/policy' },
  { icon: FileText, titleKey: 'policy.termsTitle', href: '/terms' },
  { icon: Lock, titleKey: 'policy.privacyTitle', href: '/privacy' },
];

export function MyPageLinks() {
  const { t } = useCopy();
  const { role, artistId } = useProfile();
  const artistLink: MenuLink = {
    icon: Heart,
    titleKey: artistId === null ? 'artists.chooseArtist' : 'artists.changeTitle',
    href: '/pick-artist',
  };
  return (
    <>
      {role === 'operator' && <LinkSection title={t('admin.operatorSection')} links={OPERATOR_LINKS} />}
      <LinkSection title={t('account.activitySection')} links={[...ACTIVITY_LINKS, artistLink]} />
      <LinkSection title={t('account.supportSection')} links={SUPPORT_LINKS} />
      <LinkSection title={t('account.aboutSection')} links={ABOUT_LINKS} />
    </>
  );
}
