import { foldCaseAndWidth } from './text';

export const SUBWAY_LINES = [
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  'airport',
  'gyeonguiJungang',
  'suinBundang',
  'shinbundang',
] as const;
export type SubwayLine = (typeof SUBWAY_LINES)[number];

export interface Station {
  name: string;
  koreanName: string | null;
  lines: SubwayLine[];
}

const LISTED_STATIONS: Station[] = [
  { name: 'Gangnam', koreanName: '강남', lines: ['2', 'shinbundang'] },
  { name: 'Hongik University', koreanName: '홍대입구', lines: ['2', 'airport', 'gyeonguiJungang'] },
  { name: 'Jamsil', koreanName: '잠실', lines: ['2', '8'] },
  { name: 'Samseong', koreanName: '삼성', lines: ['2'] },
  { name: 'Hapjeong', koreanName: '합정', lines: ['2', '6'] },
  { name: 'Sinchon', koreanName: '신촌', lines: ['2'] },
  { name: 'Seongsu', koreanName: '성수', lines: ['2'] },
  { name: 'Konkuk University', koreanName: '건대입구', lines: ['2', '7'] },
  { name: 'Seoul Station', koreanName: '서울역', lines: ['1', '4', 'airport', 'gyeonguiJungang'] },
  { name: 'Hyehwa', koreanName: '혜화', lines: ['4'] },
  { name: 'Sindorim', koreanName: '신도림', lines: ['1', '2'] },
  { name: 'Sadang', koreanName: '사당', lines: ['2', '4'] },
  { name: 'Seolleung', koreanName: '선릉', lines: ['2', 'suinBundang'] },
  { name: 'Myeong-dong', koreanName: '명동', lines: ['4'] },
  { name: 'Euljiro 1-ga', koreanName: '을지로입구', lines: ['2'] },
  { name: 'Jongno 3-ga', koreanName: '종로3가', lines: ['1', '3', '5'] },
  { name: 'Yeouido', koreanName: '여의도', lines: ['5', '9'] },
  { name: 'Apgujeong', koreanName: '압구정', lines: ['3'] },
  { name: 'Wangsimni', koreanName: '왕십리', lines: ['2', '5', 'gyeonguiJungang', 'suinBundang'] },
  { name: 'Express Bus Terminal', koreanName: '고속터미널', lines: ['3', '7', '9'] },
];

const SEPARATORS = /[\s\p{P}]/gu;
const STATION_SUFFIX = /(station|역)$/;

function toStationKey(name: string): string {
  return foldCaseAndWidth(name)
    .replace(SEPARATORS, '')
    .replace(STATION_SUFFIX, '')
    .replace(/univ$/, 'university');
}

function listStationKeys({ name, koreanName }: Station): string[] {
  return [name, koreanName ?? name].map(toStationKey);
}

/** Matches either name, ignoring case, spacing and a trailing "Station" or "역". */
export function findListedStation(name: string): Station | undefined {
  const key = toStationKey(name);
  return LISTED_STATIONS.find((station) => listStationKeys(station).includes(key));
}

export function searchListedStations(query: string): Station[] {
  const queryKey = toStationKey(query);
  return LISTED_STATIONS.filter((station) => listStationKeys(station).some((key) => key.includes(queryKey)));
}

/** Returns the listed station called `station`, or else a station made of what the operator entered. */
export function resolveStation(input: {
  station: string;
  stationKoreanName?: string;
  stationLines?: SubwayLine[];
}): Station {
  return (
    findListedStation(input.station) ?? {
      name: input.station,
      koreanName: input.stationKoreanName || null,
      lines: SUBWAY_LINES.filter((line) => input.stationLines?.includes(line)),
    }
  );
}
