import { getServe, createServeAction } from '../../../src/domain/engines/tennis/serve';
import type { TennisRules } from '../../../src/domain/engines/tennis/rules';
import { getPointTexts, type TennisState } from '../../../src/domain/engines/tennis/state';
import { MatchDriver } from '../../support/MatchDriver';
import { playRallies } from '../../support/playRallies';
import type { RecordedMatch, RecordPlayer } from '../recordedMatch';

function convertRules({ rules, tags }: RecordedMatch): Partial<TennisRules> {
  const { setsToWin, gamesPerSet, tiebreakAtGames, tiebreakPoints, finalSet } = rules;
  return {
    setsToWin,
    gamesPerSet,
    tiebreakAtGames,
    tiebreakPoints,
    deuceRule: rules.noAd ? 'noAd' : 'advantage',
    finalSet: finalSet.kind,
    finalSetTiebreakAtGames: finalSet.tiebreakAtGames ?? tiebreakAtGames,
    finalSetTiebreakPoints: finalSet.tiebreakPoints ?? tiebreakPoints,
    isDoubles: tags.includes('doubles'),
  };
}

export const playTennisRecord: RecordPlayer = (record) => {
  const driver = new MatchDriver<TennisState>('tennis', { rules: convertRules(record) });
  const rules = driver.session.rules as TennisRules;
  playRallies(driver.recordActions(createServeAction(record.rules.firstServer)), record.actions);
  const pointSteps = driver.session.steps.filter((step) => step.event.type === 'score');
  return {
    winner: driver.outcome.winnerSideIndex,
    sets: driver.state.completedSets,
    servers: pointSteps.map((step) => getServe(step.before as TennisState, rules).sideIndex).join(''),
    pointScores: pointSteps
      .map((step) => getPointTexts(step.after as TennisState, rules).join('-'))
      .join(' '),
  };
};
