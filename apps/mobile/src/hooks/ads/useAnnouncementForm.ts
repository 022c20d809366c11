import {
  announcementFieldsSchema,
  refineAnnouncement,
  type OperatorCampaign,
} from '@cheerline/shared/api/endpoints/campaign-schemas';
import { findListedStation } from '@cheerline/shared/rules/stations';
import { z } from 'zod';
import { api } from '@/lib/api/client';
import { uploadImage } from '@/lib/api/upload-image';
import type { LocalImage } from '@/lib/device/images';
import { useCopy } from '../app/useCopy';
import { useApiForm } from '../forms/useApiForm';
import { finishCampaignEdit } from './finish-campaign-edit';

/** The URL of the stored design, or an image that is uploaded on submit. */
export type DesignValue = string | LocalImage | null;

export function isLocalDesign(design: DesignValue): design is LocalImage {
  return design !== null && typeof design !== 'string';
}

const formSchema = announcementFieldsSchema
  .extend({
    location: announcementFieldsSchema.shape.location.unwrap().pipe(z.string().min(1)),
    designUrl: z.custom<DesignValue>(),
  })
  .superRefine(refineAnnouncement);

function createInitialValues(campaign: OperatorCampaign) {
  const unlistedStation = findListedStation(campaign.station ?? '') ? null : campaign.stationSign;
  return {
    station: campaign.station ?? '',
    stationKoreanName: unlistedStation?.koreanName ?? '',
    stationLines: unlistedStation?.lines ?? [],
    location: campaign.location ?? '',
    startDate: campaign.startDate ?? '',
    endDate: campaign.endDate ?? '',
    designUrl: campaign.designUrl as DesignValue,
    rightsBasis: campaign.rightsBasis ?? undefined,
    licenceNote: campaign.licenceNote ?? '',
    fanAdConfirmed: false,
    reason: '',
    expectedVersion: campaign.version,
  };
}

export function useAnnouncementForm(campaign: OperatorCampaign) {
  const { t } = useCopy();
  return useApiForm({
    schema: formSchema,
    initialValues: createInitialValues(campaign),
    onSubmit: async ({ designUrl: design, ...fields }) => {
      const designUrl = isLocalDesign(design) ? await uploadImage(design) : design;
      await finishCampaignEdit(
        api.announceCampaign({ params: { id: campaign.id }, body: { ...fields, designUrl } }),
        t(campaign.status === 'pending' ? 'campaigns.announcedToast' : 'campaigns.savedToast'),
      );
    },
  });
}

export type AnnouncementFormState = ReturnType<typeof useAnnouncementForm>;
