import { DAY_MS } from '../../src/domain/core/durations';
import { TEAM_COLORS } from '../../src/theme/tokens';
import type { Language } from '../../src/translations/translator';
import { START_EPOCH_MS } from '../support/MatchDriver';
import { createCreditedMatch, createTeam, createTeamRecords, recordCredited } from '../support/savedTeams';
import { LONG_NAMES, TEAM_NAMES } from './scene';

const PLAYER_NAMES = {
  en: 'Dana Levi,Omar Haddad,Noa Cohen,Yuval Katz,Maya Peretz,Alexandria Rosenberg,Sam Okafor,Lior Tal,Rina Azar,Tom Weiss,Adi Mor,Gal Shani',
  he: 'דנה לוי,עומר חדאד,נועה כהן,יובל כץ,מאיה פרץ,אלכסנדרה רוזנברג,שי אוחיון,ליאור טל,רינה עזר,תום וייס,עדי מור,גל שני',
};
const SHIRT_NUMBERS = [4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 15, 23];

/** Four teams, two of them with 40-character names; a roster for the first; and two individual players. */
export function createClub(language: Language) {
  const teams = [...TEAM_NAMES[language], ...LONG_NAMES[language]].map((name, index) =>
    createTeam(`team${index}`, name, { colorPrimary: TEAM_COLORS[index] }),
  );
  const names = PLAYER_NAMES[language].split(',');
  const roster = names.map((name, index) => ({
    id: `player${index}`,
    teamId: 'team0',
    name,
    number: SHIRT_NUMBERS[index],
  }));
  const individuals = names.slice(2, 4).map((name, index) => ({ id: `individual${index}`, name }));
  return { teams, roster, records: createTeamRecords(teams, [...roster, ...individuals]) };
}

/** A basketball match of the first team with credited baskets and fouls. Number 14 has fouled out. */
export function playClubMatch(language: Language, daysAgo = 0, opponentIndex = 1) {
  const { teams, roster } = createClub(language);
  const driver = createCreditedMatch([teams[0], teams[opponentIndex]], START_EPOCH_MS - daysAgo * DAY_MS);
  for (let index = 0; index < 26 + daysAgo; index++) {
    recordCredited(driver, roster[(index * index) % 11], { type: 'score', value: (index % 3) + 1 });
    driver.recordActions({ type: 'score', sideIndex: 1, value: 2 });
  }
  for (const playerIndex of [0, 2, 2, 3, 3, 3, 3, 9, 9, 9, 9, 9])
    recordCredited(driver, roster[playerIndex], { type: 'foul' });
  return driver;
}
