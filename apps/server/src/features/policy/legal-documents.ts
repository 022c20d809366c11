import { ApiError } from '@cheerline/shared/api';
import type { LegalDocumentName } from '@cheerline/shared/api/endpoints/policy';
import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import { privacySections } from '@cheerline/shared/copy/legal/privacy';
import { termsSections } from '@cheerline/shared/copy/legal/terms';
import { TERMS_VERSION } from '@cheerline/shared/rules/accounts';
import type { AppContext } from '../../context';
import type { AppSettings } from '../../settings';
import { getProfile } from '../profile/profile';
import { getOperatorDetails } from './policy';

const SECTIONS_BY_DOCUMENT = { terms: termsSections, privacy: privacySections };

export function getLegalDocument(settings: AppSettings, name: LegalDocumentName) {
  return {
    version: TERMS_VERSION,
    operator: getOperatorDetails(settings),
    sections: SECTIONS_BY_DOCUMENT[name],
  };
}

/** `version` is the one that the fan was shown. Repeating the call keeps the first acceptance time. */
export async function acceptTerms(
  { db, clock }: AppContext,
  userId: string,
  version: number,
): Promise<Profile> {
  if (version !== TERMS_VERSION) throw new ApiError(409, 'termsVersionOutdated');
  const now = clock.now();
  await db
    .updateTable('users')
    .set({ termsVersion: version, termsAcceptedAt: now })
    .where('id', '=', userId)
    .where('termsVersion', '<', version)
    .execute();
  return getProfile(db, userId, now);
}
