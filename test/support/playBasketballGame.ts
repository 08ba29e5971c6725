import { getRemainingMs } from '../../src/domain/core/clock';
import type { MatchSide } from '../../src/domain/match/match';
import { createEndAction } from '../../src/domain/match/outcome';
import type { Language } from '../../src/translations/translator';
import { createSides, MatchDriver } from './MatchDriver';

const PLAYER_NAMES = {
  en: [
    'Dana Levi',
    'Omar Haddad',
    'Noa Cohen',
    'Eli Mizrahi',
    'Maya Peretz',
    'Sam Rivera',
    'Lior Ben-David',
    'Ana Costa',
  ],
  he: ['דנה לוי', 'עומר חדאד', 'נועה כהן', 'אלי מזרחי', 'מאיה פרץ', 'שי ריברה', 'ליאור בן דוד', 'אנה קוסטה'],
};
const SHIRT_NUMBERS = [7, 12, 4, 23, 5, 11, 9, 30];
const ROSTER_SIZE = 4;
/** For each quarter, one character for each play: `1`-`3` score for home, `a`-`c` for away, `F` and `f` are fouls. */
const QUARTERS = [
  '2bb3F2b21cf2b3bb2a232bb',
  'bb2cf2bF3bcb22a1b23cb22',
  '23b2F32b1af22c3bb2bb2c',
  'bc2b2F2bfa32cb1b23b2a',
];
const PLAY_GAP_MS = 24_000;
const INTERVAL_MS = 120_000;

function createPlay(code: string, playIndex: number, language: Language) {
  const sideIndex = Number(/[a-z]/.test(code));
  const playerIndex = sideIndex * ROSTER_SIZE + ((playIndex * playIndex + (playIndex >> 1)) % ROSTER_SIZE);
  const credit = {
    sideIndex,
    playerId: `player-${playerIndex}`,
    playerSnapshot: { name: PLAYER_NAMES[language][playerIndex], number: SHIRT_NUMBERS[playerIndex] },
  };
  if (code.toLowerCase() === 'f') return { type: 'foul', ...credit };
  return { type: 'score', value: sideIndex === 0 ? Number(code) : 'abc'.indexOf(code) + 1, ...credit };
}

/** A whole, ended game with credited players and one undone basket. */
export function playBasketballGame(sides: MatchSide[] = createSides(2), language: Language = 'en') {
  const driver = new MatchDriver('basketball', { sides, playerCreditOn: true });
  QUARTERS.forEach((plays, quarterIndex) => {
    if (quarterIndex > 0) driver.advanceTime(INTERVAL_MS).recordActions({ type: 'period_start' });
    [...plays].forEach((code, playIndex) => {
      driver.tryAction({ type: 'clock_start' });
      driver.advanceTime(PLAY_GAP_MS).recordActions(createPlay(code, playIndex, language));
    });
    if (quarterIndex === QUARTERS.length - 1)
      driver
        .recordActions(createPlay('c', 0, language))
        .advanceTime(2000)
        .undoEvent();
    driver.tryAction({ type: 'clock_start' });
    driver.advanceTime(getRemainingMs(driver.session.clock, driver.nowMs));
  });
  return driver.recordActions(createEndAction());
}
