import type { MissionKind } from '@cheerline/shared/rules/missions';
import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { BackHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';

interface MissionFrameProps {
  kind: MissionKind;
  footer?: ReactNode;
  children: ReactNode;
}

export function MissionFrame({ kind, footer, children }: MissionFrameProps) {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t(`missions.${kind}`)} fallback="/missions" />} footer={footer}>
      {children}
    </Screen>
  );
}
