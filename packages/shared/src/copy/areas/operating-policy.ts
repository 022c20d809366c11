import type { Messages } from '../language';

/** Every number is a placeholder, so that the screen shows the server's values rather than this build's. */
export const operatingPolicyCopy = {
  title: { en: 'Operating policy', ko: '운영 정책' },
  hint: { en: 'Every rule, with the roulette’s odds', ko: '모든 규칙과 수치, 룰렛 확률' },
  intro: {
    en: 'The same rules apply to every fandom. These numbers are the ones in force right now.',
    ko: '모든 팬덤에 같은 규칙이 적용돼요. 아래 수치는 지금 실제로 적용 중인 값이에요.',
  },
  pointsHeading: { en: 'Points', ko: '포인트' },
  pointsNotMoneyRule: {
    en: 'Points are earned in the app and work only here. They are never bought, moved to another account or cashed.',
    ko: '포인트는 앱 안에서만 모으고 쓸 수 있어요. 구매, 양도, 현금화는 할 수 없어요.',
  },
  pointsDayRule: {
    en: 'Missions reset at midnight Korea time (KST). Points never expire.',
    ko: '미션은 한국 시간 자정에 초기화돼요. 포인트에는 유효기간이 없어요.',
  },
  attendance: { en: 'Attendance', ko: '출석' },
  streak: { en: '{{streakLength}}-day streak', ko: '{{streakLength}}일 연속 출석' },
  fortune: { en: 'Daily fortune', ko: '오늘의 운세' },
  compatibility: { en: 'Compatibility', ko: '궁합' },
  photo: {
    en: 'Photo, first {{maxRewardedPhotosPerDay}} a day',
    ko: '사진 (하루 {{maxRewardedPhotosPerDay}}장까지)',
  },
  defend: { en: 'Defend first place', ko: '1위 방어' },
  rouletteHeading: { en: 'Roulette odds', ko: '룰렛 확률' },
  rouletteRule: {
    en: 'Free spins a day: {{freeSpinsPerDay}}. The server draws every prize, with the same odds for everyone.',
    ko: '하루 {{freeSpinsPerDay}}번 무료로 돌릴 수 있어요. 추첨은 서버가 하고, 확률은 누구에게나 같아요.',
  },
  extraSpinsRule: {
    en: 'Watching an ad to its end earns an extra spin, up to {{maxExtraSpinsPerDay}} a day.',
    ko: '광고를 끝까지 보면 하루 {{maxExtraSpinsPerDay}}번까지 더 돌릴 수 있어요.',
  },
  gaugeHeading: { en: 'Gauges', ko: '게이지' },
  gaugeTargetRule: {
    en: 'The standard target is {{defaultTarget, points}}. A round keeps the target it opened with. A new target, for everyone or one artist, applies to later rounds and is published with its reason.',
    ko: '기본 목표는 {{defaultTarget, points}}예요. 진행 중인 라운드의 목표는 바뀌지 않아요. 전체 또는 특정 아티스트의 목표 변경은 다음 라운드부터 적용되고, 사유와 함께 공개돼요.',
  },
  gaugeFillRule: {
    en: 'You fill only your own artist’s gauge, and a fill is final. Points past the target carry into the next round, which opens at once.',
    ko: '내 아티스트의 게이지만 채울 수 있고, 채운 포인트는 되돌릴 수 없어요. 목표를 넘긴 포인트는 바로 열리는 다음 라운드로 이월돼요.',
  },
  artistChangeRule: {
    en: 'You can change artist once every {{artistChangeCooldownDays}} days. Your balance goes with you; fills stay.',
    ko: '아티스트는 {{artistChangeCooldownDays}}일에 한 번 바꿀 수 있어요. 보유 포인트는 가져가고, 채운 포인트는 남아요.',
  },
  rankingHeading: { en: 'Ranks and bonuses', ko: '순위와 보너스' },
  rankRule: {
    en: 'Fandoms are ranked by the points their fans filled that day. Bonuses don’t count. Equal points share a rank, and no points means no rank.',
    ko: '순위는 그날 팬들이 채운 포인트로 정해요. 보너스는 포함되지 않아요. 동점은 공동 순위이고, 포인트가 없으면 순위도 없어요.',
  },
  rankBonusRule: {
    en: 'A fandom that closes the day with a better rank than the day before gets {{rankBonusPoints, points}} in its gauge. It needs a rank on both days.',
    ko: '전날보다 높은 순위로 마감하면 게이지에 보너스 {{rankBonusPoints, points}}를 더해요. 이틀 모두 순위가 있어야 해요.',
  },
  noBonusMinimumRule: {
    en: 'Today the rank bonus has no minimum of fans or points.',
    ko: '오늘은 순위 보너스에 최소 인원이나 최소 포인트 조건이 없어요.',
  },
  bonusMinimumRule: {
    en: 'Today the rank bonus also needs {{minimum}}.',
    ko: '오늘 순위 보너스의 최소 조건: {{minimum}}',
  },
  defendRule: {
    en: 'The day after a first place, each fan who fills {{defendFillThreshold, points}} can claim {{defendPoints, points}}.',
    ko: '1위 다음 날 {{defendFillThreshold, points}} 이상 채운 팬은 방어 보상 {{defendPoints, points}}를 받을 수 있어요.',
  },
  newFanBonusRule: {
    en: 'When {{newFanThreshold, number}} new fans choose an artist in one day, its gauge gets {{newFanBonusPoints, points}}. Someone who rejoins is not a new fan.',
    ko: '하루에 신규 팬 {{newFanThreshold, number}}명이 모이면 게이지에 보너스 {{newFanBonusPoints, points}}를 더해요. 재가입은 신규 팬이 아니에요.',
  },
  adsHeading: { en: 'Station, timing and design', ko: '광고 역·기간·디자인' },
  adTimingRule: {
    en: 'Ads are booked in the order they are won. We announce the station, dates and design within {{announcementDeadlineDays}} days of the win.',
    ko: '광고는 달성한 순서대로 예약하고, 달성 후 {{announcementDeadlineDays}}일 안에 역, 기간, 디자인을 공지해요.',
  },
  adStationRule: {
    en: 'The operator chooses a CM board at a busy station, and the dates, from what can be booked. No artist or agency has a say.',
    ko: '역과 기간은 이용객이 많은 역의 예약 가능한 CM보드 중에서 운영자가 정해요. 아티스트나 소속사는 관여하지 않아요.',
  },
  adDesignRule: {
    en: 'A design is text only, our own artwork or licensed, and says that it is a fan ad. Board photos are never used.',
    ko: '디자인은 텍스트, 자체 제작물, 사용 허락을 받은 자료로만 만들고 팬 광고임을 밝혀요. 게시판 사진은 쓰지 않아요.',
  },
  adOwedRule: {
    en: 'If a station refuses an ad or a design is withdrawn, we publish why. An ad that has not ended stays owed.',
    ko: '역에서 광고를 거절하거나 디자인이 철회되면 사유를 공개하고, 끝나지 않은 광고는 다시 진행해요.',
  },
  photosHeading: { en: 'Photos', ko: '사진' },
  profileImageRule: {
    en: 'The photo with the most PICKs last month is the artist’s profile image this month. A tie goes to the earlier upload.',
    ko: '지난달 PICK을 가장 많이 받은 사진이 이번 달 프로필 사진이 돼요. 동점이면 먼저 올린 사진이에요.',
  },
  photoReportRule: {
    en: 'Reports from {{autoHideReportCount}} fans hide a photo until it is reviewed. A photo hidden or deleted within {{reversalWindowHours}} hours loses its points.',
    ko: '{{autoHideReportCount}}명이 신고한 사진은 검토가 끝날 때까지 숨겨져요. {{reversalWindowHours}}시간 안에 숨겨지거나 삭제되면 받은 포인트는 회수돼요.',
  },
  operatorsHeading: { en: 'Operators and rights holders', ko: '운영자와 권리자' },
  operatorLimitRule: {
    en: 'The app gives nobody, operators included, a way to grant points, move a gauge, change a rank or set an artist’s picture.',
    ko: '운영자를 포함해 누구에게도 포인트 지급, 게이지 조정, 순위 변경, 아티스트 사진 지정 기능은 없어요.',
  },
  noOfficialAccountRule: {
    en: 'There are no official, verified or agency accounts. Nicknames that pose as one are refused.',
    ko: '공식 계정, 인증 계정, 소속사 계정은 없어요. 이를 사칭하는 닉네임은 쓸 수 없어요.',
  },
  rightsRule: {
    en: 'A listing is a fan’s request and no endorsement. Artists, agencies and photographers can ask for a correction or removal, and an operator decides.',
    ko: '아티스트 등록은 팬의 요청일 뿐 승인이나 보증이 아니에요. 아티스트, 소속사, 사진 권리자는 정정이나 삭제를 요청할 수 있고, 결정은 운영자가 해요.',
  },
  hiddenArtistRule: {
    en: 'If an artist is hidden, the gauge freezes, the board closes, the fandom leaves the ranking, and its ads stay owed. Fans keep their points and can choose another artist at once. Listing the artist again brings it all back.',
    ko: '아티스트가 숨겨지면 게이지가 멈추고 게시판이 닫히며 랭킹에서 빠지지만, 달성한 광고는 유지돼요. 팬은 포인트를 그대로 갖고 바로 다른 아티스트를 선택할 수 있어요. 다시 공개되면 모두 돌아와요.',
  },
} satisfies Messages;
