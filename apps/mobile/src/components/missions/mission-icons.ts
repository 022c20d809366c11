import type { MissionKind } from '@cheerline/shared/rules/missions';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stamp from 'lucide-react-native/icons/stamp';

export const MISSION_ICONS: Record<MissionKind, LucideIcon> = {
  attendance: Stamp,
  fortune: Sparkles,
  compat: HeartHandshake,
  roulette: FerrisWheel,
  defend: Crown,
};
