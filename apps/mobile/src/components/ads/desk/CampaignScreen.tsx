import type { OperatorCampaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queries } from '@/lib/api/client';
import { BackHeader } from '../../ui/Headers';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { AdDetailsPlaceholder } from '../AdDetails';

interface CampaignScreenProps {
  title: string;
  children: (campaign: OperatorCampaign) => ReactNode;
}

/** The frame of the routes under `/admin/campaigns/[id]`. */
export function CampaignScreen({ title, children }: CampaignScreenProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const campaignQuery = useQuery(queries.campaigns.getForOperator(id));
  return (
    <Screen header={<BackHeader title={title} fallback="/admin/campaigns" />}>
      <QueryView query={campaignQuery} placeholder={<AdDetailsPlaceholder />}>
        {children}
      </QueryView>
    </Screen>
  );
}
