import { rightsSubjectKeySchema, type RightsSubjectKey } from '@cheerline/shared/api/endpoints/rights';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { CampaignChooser } from '@/components/rights/CampaignChooser';
import { RightsRequestForm } from '@/components/rights/RightsRequestForm';
import { SubjectChooser } from '@/components/rights/SubjectChooser';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

function SubjectForm({ subjectKey }: { subjectKey: RightsSubjectKey }) {
  const subjectQuery = useQuery(queries.rights.getSubject(subjectKey));
  return (
    <QueryView query={subjectQuery} placeholder={<CardPlaceholder bodyHeight={320} />}>
      {(subject) => <RightsRequestForm subjectKey={subjectKey} subject={subject} />}
    </QueryView>
  );
}

/** Without a subject, asks for one. `artistId` alone lists that artist's ads to choose from. */
export default function RightsRequestScreen() {
  const { t } = useCopy();
  const { artistId, ...subjectParams } = useLocalSearchParams<{ artistId?: string }>();
  const subjectKey = rightsSubjectKeySchema.safeParse(subjectParams).data;
  const header = (
    <BackHeader title={t(artistId ? 'rights.chooseAd' : 'rights.title')} fallback="/independence" />
  );

  return subjectKey ? (
    <Screen header={header}>
      <SubjectForm subjectKey={subjectKey} />
    </Screen>
  ) : (
    <Screen layout="list" header={header}>
      {artistId ? <CampaignChooser artistId={artistId} /> : <SubjectChooser />}
    </Screen>
  );
}
