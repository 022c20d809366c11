import type { gaugeEndpoints } from '@cheerline/shared/api/endpoints/gauge';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { calculatePercent } from '@cheerline/shared/rules/gauge';
import type { LinkPreviews } from '../../http/link-preview';
import { getArtist } from '../artists/artists';
import { getGauge } from './gauge';

export function createGaugeHandlers(context: AppContext): Handlers<typeof gaugeEndpoints> {
  return {
    getGauge: ({ params }) => getGauge(context, params.artistId),
  };
}

export function createGaugeLinkPreviews(context: AppContext): LinkPreviews {
  return {
    '/artist/:id': async (artistId, { t }) => {
      const { name, imageUrl } = await getArtist(context.db, artistId);
      const gauge = await getGauge(context, artistId);
      return {
        title: t('gauge.previewTitle', { name, percent: calculatePercent(gauge) }),
        description: t('common.everyGaugeWins'),
        imageUrl,
      };
    },
  };
}
