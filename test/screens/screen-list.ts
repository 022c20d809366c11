import type { CopyKey, Translator } from '@cheerline/shared/copy';

/**
 * `[name]` in `route` stands for the sample parameter of that name. The loaded screen shows either
 * `sampleText`, which comes from the seed, or the translation of `copyKey`.
 */
type ScreenEntry = { route: string } & ({ sampleText: string } | { copyKey: CopyKey });

const VISITOR_SCREENS: ScreenEntry[] = [
  { route: '/verify', copyKey: 'auth.codeTitle' },
  { route: '/welcome', copyKey: 'auth.sendLink' },
  { route: '/sign-in?linkToken=unused', copyKey: 'auth.linkTitle' },
  { route: '/invite/[inviteCode]', sampleText: 'Mint Parade' },
  { route: '/ads', sampleText: 'Cobalt Youth' },
  { route: '/artist/[artistId]', sampleText: 'Mint Parade' },
  { route: '/ad/[campaignId]', sampleText: 'The board was under repair.' },
  { route: '/progress/[artistId]', copyKey: 'gauge.shareProgress' },
  { route: '/rounds/[artistId]', copyKey: 'rounds.listTitle' },
  { route: '/round/[artistId]/[round]', copyKey: 'rounds.topSupportersTitle' },
  { route: '/ranking-day/[dayKey]', sampleText: 'ORBIT7' },
  { route: '/independence', copyKey: 'policy.decisionsHint' },
  { route: '/policy', copyKey: 'policy.intro' },
  { route: '/terms', copyKey: 'policy.termsTitle' },
  { route: '/decisions', sampleText: 'Kite Theory' },
  { route: '/privacy', copyKey: 'policy.privacyTitle' },
  { route: '/rights-request', sampleText: 'Cobalt Youth' },
  { route: '/rights-request?artistId=[artistId]', copyKey: 'rights.chooseAd' },
  { route: '/rights-request?subjectType=artist&subjectId=[artistId]', sampleText: 'Mint Parade' },
  { route: '/+not-found', copyKey: 'common.notFoundTitle' },
];

const UNREGISTERED_SCREENS: ScreenEntry[] = [{ route: '/sign-up', copyKey: 'auth.signUpTitle' }];

const FAN_SCREENS: ScreenEntry[] = [
  { route: '/', sampleText: 'Mint Parade' },
  { route: '/missions', copyKey: 'missions.moreWays' },
  { route: '/ranking', sampleText: 'ORBIT7' },
  { route: '/board', copyKey: 'board.title' },
  { route: '/my', sampleText: 'mintchoco' },
  { route: '/mission/[missionKind]', copyKey: 'missions.roulette' },
  { route: '/points', copyKey: 'points.openRoundsHint' },
  { route: '/pick-artist', sampleText: 'Cobalt Youth' },
  { route: '/request-artist', sampleText: 'Amber Signal' },
  { route: '/win/[campaignId]', sampleText: 'Mint Parade' },
  { route: '/tickets', copyKey: 'campaigns.ticketsHint' },
  { route: '/photos/[artistId]', sampleText: 'Mint Parade' },
  { route: '/upload', copyKey: 'board.uploadTitle' },
  { route: '/photo/[photoId]', sampleText: 'Soundcheck from row 12' },
  { route: '/blocked', sampleText: 'ticketdeals' },
  { route: '/edit-profile', copyKey: 'account.editProfile' },
  { route: '/settings', copyKey: 'account.settingsTitle' },
  { route: '/invite-friends', copyKey: 'account.inviteTitle' },
  { route: '/phone-number', copyKey: 'account.phoneTitle' },
  { route: '/inbox', copyKey: 'notifications.inboxTitle' },
  { route: '/inquiries', sampleText: 'If I change my artist' },
  { route: '/inquiries/[inquiryId]', copyKey: 'inquiries.awaitingReply' },
  { route: '/inquiries/new', copyKey: 'inquiries.newTitle' },
  { route: '/notices', sampleText: 'Visiting an ad at the station' },
  { route: '/notices/[noticeId]', sampleText: 'We announce the station' },
  { route: '/delete-account', copyKey: 'account.deleteTitle' },
];

const OPERATOR_SCREENS: ScreenEntry[] = [
  { route: '/admin', copyKey: 'admin.title' },
  { route: '/admin/accounts', sampleText: 'ticketdeals' },
  { route: '/admin/accounts/[fanId]', sampleText: 'mintchoco' },
  { route: '/admin/artist-requests', sampleText: 'Amber Signal' },
  { route: '/admin/artist-requests/[artistRequestId]', sampleText: '달빛정원' },
  { route: '/admin/artists', sampleText: 'Cobalt Youth' },
  { route: '/admin/artists/[artistId]', copyKey: 'rights.editArtistTitle' },
  { route: '/admin/bonus-minimum', copyKey: 'ranking.minimumIntro' },
  { route: '/admin/campaigns', sampleText: 'Violet Terminal' },
  { route: '/admin/campaigns/[campaignId]', sampleText: 'The board was under repair.' },
  { route: '/admin/campaigns/[campaignId]/details', copyKey: 'campaigns.detailsTitle' },
  { route: '/admin/campaigns/[campaignId]/photos', copyKey: 'campaigns.photosTitle' },
  { route: '/admin/campaigns/[campaignId]/requeue', copyKey: 'campaigns.requeueTitle' },
  { route: '/admin/closes', copyKey: 'ranking.lastCloses' },
  { route: '/admin/forecast', copyKey: 'campaigns.forecastTitle' },
  { route: '/admin/inquiries', sampleText: 'I am flying abroad' },
  { route: '/admin/inquiries/[inquiryId]', sampleText: 'I am flying abroad' },
  { route: '/admin/log', sampleText: 'dispatcher' },
  { route: '/admin/notices', sampleText: 'Welcome on board' },
  { route: '/admin/notices/[noticeId]', copyKey: 'notices.editTitle' },
  { route: '/admin/notices/new', copyKey: 'notices.newTitle' },
  { route: '/admin/reports', sampleText: 'scrapbook' },
  { route: '/admin/rights-requests', sampleText: 'Neon Orchard' },
  { route: '/admin/rights-requests/[rightsRequestId]', sampleText: 'studio@cheerline.test' },
  { route: '/admin/targets', sampleText: 'The fandom asked for wide boards' },
  { route: '/admin/targets/[artistId]', sampleText: 'Mint Parade' },
  { route: '/admin/targets/choose-artist', sampleText: 'Cobalt Youth' },
  { route: '/admin/targets/default', copyKey: 'targets.defaultLabel' },
];

/**
 * Every route of the app, by who opens it. `visitor` has requested a sign-in mail, and `unregistered` has
 * verified an address that has no account.
 */
export const SCREENS_BY_ROLE = {
  visitor: VISITOR_SCREENS,
  unregistered: UNREGISTERED_SCREENS,
  fan: FAN_SCREENS,
  operator: OPERATOR_SCREENS,
};

export function buildScreenUrl({ route }: ScreenEntry, routeParams: Record<string, string>): string {
  return route.replace(/\[(\w+)\]/g, (_match, name) => routeParams[name]);
}

export function getExpectedText(entry: ScreenEntry, { t }: Translator): string {
  return 'sampleText' in entry ? entry.sampleText : t(entry.copyKey);
}
