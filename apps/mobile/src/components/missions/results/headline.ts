import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { Translator } from '@cheerline/shared/copy';
import type { MissionKind } from '@cheerline/shared/rules/missions';
import { sumSpinPrizes } from '@/lib/missions/progress';

/** `kind` must have a claim in `status`. */
export function formatResultHeadline(t: Translator['t'], status: MissionStatus, kind: MissionKind): string {
  switch (kind) {
    case 'attendance':
      return t('missions.streak', { streak: status.streak });
    case 'fortune':
      return t('missions.fortuneScore', { score: status.fortune?.score });
    case 'compat':
      return t('missions.compatScore', { score: status.compat });
    case 'roulette':
      return t('missions.rouletteTotal', { amount: sumSpinPrizes(status) });
    case 'defend':
      return t('missions.defendResult', { name: status.defend?.artistName });
  }
}
