import type { Artist } from '@cheerline/shared/api/endpoints/artists';

/** Returns the initial values of a form that corrects an artist's details. */
export function buildCorrectionValues({ name, group, debutDate, aliases }: Artist) {
  return { name, group: group ?? '', debutDate, aliases: aliases.join(', '), reason: '' };
}
