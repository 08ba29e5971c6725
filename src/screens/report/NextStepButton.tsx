import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { sharedStyles } from '../../components/sharedStyles';
import { isInProgress, type Match } from '../../domain/match/match';
import { findCompetition } from '../../stores/competitionsStore';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';

interface NextStepButtonProps {
  /** Its `source` is `local`. */
  match: Match;
  navigation: ScreenProps<'MatchReport'>['navigation'];
}

const BUTTON_PROPS = { variant: 'secondary', style: sharedStyles.fill } as const;

/** Leads from a report back to its match in progress, to its competition, or to a rematch. */
export function NextStepButton({ match, navigation }: NextStepButtonProps): ReactElement {
  const { translate } = useTranslator();
  const competitionId = useAppStore(
    'competitions',
    (state) => findCompetition(state, match.competitionId)?.id,
  );
  if (isInProgress(match)) {
    return (
      <Button
        {...BUTTON_PROPS}
        icon="play"
        label={translate('report.resume')}
        onPress={() => navigation.replace('Control', { matchId: match.id })}
        testID="report-resume-button"
      />
    );
  }
  if (competitionId !== undefined) {
    return (
      <Button
        {...BUTTON_PROPS}
        icon="tournament"
        label={translate('report.toCompetition')}
        onPress={() => navigation.popTo('Competition', { competitionId })}
        testID="report-competition-button"
      />
    );
  }
  return (
    <Button
      {...BUTTON_PROPS}
      icon="replay"
      label={translate('report.playAgain')}
      onPress={() => navigation.navigate('MatchSetup', { sportId: match.sportId, fromMatchId: match.id })}
      testID="play-again-button"
    />
  );
}
