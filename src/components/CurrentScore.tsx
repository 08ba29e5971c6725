import type { ReactElement } from 'react';
import type { Label } from '../domain/core/label';
import type { MatchSession } from '../domain/match/session';
import { useTranslator } from '../translations/TranslatorContext';
import { AppText } from './AppText';
import { ScoreLine } from './ScoreLine';

interface CurrentScoreProps {
  session: MatchSession;
  color?: string;
  testID: string;
}

/** The score as the board shows it, above the state of the whole match where that differs. */
export function CurrentScore({ session, color, testID }: CurrentScoreProps): ReactElement {
  const { translateLabel } = useTranslator();
  const { match, sport, state, rules } = session;
  const { scoreTexts, note } = sport.engine.getRunningScore(state, rules);
  const matchScores = sport.engine.getMatchResult(state, rules).scoreTexts;
  const matchScoreLabel: Label = { key: 'log.matchScore', params: { score: { scores: matchScores } } };
  const hasMatchScore = matchScores.length === 2 && matchScores.join() !== scoreTexts.join();
  return (
    <>
      <ScoreLine sides={match.sides} scoreTexts={scoreTexts} color={color} testID={testID} />
      {(note !== undefined || hasMatchScore) && (
        <AppText variant="caption" color={color} isCentered testID={`${testID}-note`}>
          {translateLabel(note ?? matchScoreLabel)}
        </AppText>
      )}
    </>
  );
}
