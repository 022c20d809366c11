import { disassemble, getChoseong } from 'es-hangul';
import Fuse from 'fuse.js';
import { foldCaseAndWidth } from './text';

export interface SearchableArtist {
  name: string;
  group: string | null;
  aliases: string[];
}

const SEARCH_THRESHOLD = 0.25;
const MAX_DUPLICATE_COUNT = 3;
const FRAGMENT_LENGTH = 4;
const NON_JAMO_RUN = /[^ㄱ-ㅣ]+/g;
const SEPARATORS = /[\s\p{P}]/gu;

/** Decomposes Hangul into keystrokes, so the half-typed `닯` is a prefix of `달빛`. */
function toSearchKey(text: string): string {
  // NFKC would turn standalone jamo such as `ㄷ` into conjoining jamo, so they are left unfolded.
  return disassemble(text.replace(NON_JAMO_RUN, foldCaseAndWidth).replace(SEPARATORS, ''));
}

function toInitialsKey(text: string): string {
  return getChoseong(text).replace(SEPARATORS, '');
}

/** Returns a function that lists the artists matching a query, best match first. */
export function createArtistSearch<Artist extends SearchableArtist>(artists: Artist[]) {
  const documents = artists.map((artist) => {
    const names = [artist.name, ...artist.aliases];
    const groups = artist.group === null ? [] : [artist.group];
    return {
      artist,
      names: [...names.map(toSearchKey), ...names.map(toInitialsKey)],
      groups: [...groups.map(toSearchKey), ...groups.map(toInitialsKey)],
    };
  });
  const index = new Fuse(documents, {
    keys: [{ name: 'names', weight: 2 }, 'groups'],
    threshold: SEARCH_THRESHOLD,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });

  return function searchArtists(query: string): Artist[] {
    const searchKey = toSearchKey(query);
    return searchKey === '' ? artists : index.search(searchKey).map((result) => result.item.artist);
  };
}

/** Returns the start and end of `name`. A typo changes only one of them, so an index on them finds near matches. */
export function toNameFragments(name: string): string[] {
  const characters = [...toSearchKey(name)];
  return [characters.slice(0, FRAGMENT_LENGTH).join(''), characters.slice(-FRAGMENT_LENGTH).join('')];
}

/** Lists the artists that `requestedName` probably duplicates. */
export function findSimilarArtists<Artist extends SearchableArtist>(
  artists: Artist[],
  requestedName: string,
): Artist[] {
  if (toSearchKey(requestedName) === '') return [];
  return createArtistSearch(artists)(requestedName).slice(0, MAX_DUPLICATE_COUNT);
}
