import { missionKindSchema } from '@cheerline/shared/api/endpoints/missions';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { FixedRewardMission } from '@/components/missions/FixedRewardMission';
import { MissionFrame } from '@/components/missions/MissionFrame';
import { RouletteMission } from '@/components/missions/roulette/RouletteMission';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryFallback } from '@/components/ui/QueryView';
import { useMissionStatus } from '@/hooks/missions/useMissionStatus';

export default function MissionScreen() {
  const { data: kind } = missionKindSchema.safeParse(useLocalSearchParams().kind);
  const statusQuery = useMissionStatus();
  if (!kind) return <Redirect href="/missions" />;

  if (!statusQuery.data) {
    return (
      <MissionFrame kind={kind}>
        <QueryFallback query={statusQuery} placeholder={<CardPlaceholder bodyHeight={240} />} />
      </MissionFrame>
    );
  }
  if (kind === 'roulette') return <RouletteMission status={statusQuery.data} />;
  return <FixedRewardMission kind={kind} status={statusQuery.data} />;
}
