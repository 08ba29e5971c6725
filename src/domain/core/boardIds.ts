export const SPORT_IDS = [
  'basketball',
  'basketball3x3',
  'football',
  'futsal',
  'handball',
  'waterPolo',
  'netball',
  'iceHockey',
  'fieldHockey',
  'rugby',
  'americanFootball',
  'general',
  'volleyball',
  'beachVolleyball',
  'catchball',
  'footvolley',
  'badminton',
  'tableTennis',
  'squash',
  'pickleball',
  'tennis',
  'padel',
  'darts',
  'snooker',
  'petanque',
  'backgammon',
  'cricket',
  'baseball',
  'judo',
  'chess',
  'race',
  'countdown',
  'roundTimer',
] as const;

export const COMPETITION_BOARD_IDS = ['league', 'knockout', 'leaderboard', 'scoreSheet'] as const;

export const BOARD_IDS = [...SPORT_IDS, ...COMPETITION_BOARD_IDS] as const;

export type SportId = (typeof SPORT_IDS)[number];
export type CompetitionBoardId = (typeof COMPETITION_BOARD_IDS)[number];
export type BoardId = (typeof BOARD_IDS)[number];
