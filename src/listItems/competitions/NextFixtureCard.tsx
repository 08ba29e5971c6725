import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { sharedStyles } from '../../components/sharedStyles';
import { getPodium } from '../../domain/competitions/bracket';
import { findNextFixture, type TournamentState } from '../../domain/competitions/tournament';
import {
  formatBooking,
  formatFixtureStage,
  formatSlot,
  joinCaptions,
} from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import type { FixtureActions } from './FixtureCard';
import { FixtureSides } from './FixtureSides';
import { NextStepCard, WinnerCard } from './NextStepCard';

/** The fixture to attend to next, or the winner once none is left. */
export function NextFixtureCard({
  state,
  onOpen,
  onPlay,
}: { state: TournamentState } & FixtureActions): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const fixture = findNextFixture(state);
  if (!fixture) {
    const followingRanks = (state.bracket ? getPodium(state.bracket) : [])
      .slice(1)
      .map((participantIndex, index) =>
        translate(index === 0 ? 'competitions.runnerUp' : 'competitions.third', {
          name: formatSlot(state.competition, participantIndex, translator),
        }),
      );
    return <WinnerCard state={state} detail={followingRanks.join('\n')} />;
  }

  const { status } = fixture;
  const caption = joinCaptions([
    translate(status === 'ready' ? 'competitions.nextMatch' : `competitions.status.${status}`),
    formatFixtureStage(fixture, translator),
    formatBooking(state, fixture, translator),
  ]);
  const actions = (
    <>
      {status !== 'needsDecider' && (
        <Button
          variant="light"
          icon="play"
          label={translate(status === 'live' ? 'competitions.resume' : 'competitions.play')}
          onPress={() => onPlay(fixture)}
          style={sharedStyles.fill}
          testID="play-next-button"
        />
      )}
      <Button
        variant="secondary"
        label={translate(
          status === 'needsDecider' ? 'competitions.chooseWinner' : 'competitions.enterResult',
        )}
        onPress={() => onOpen(fixture)}
        style={sharedStyles.fill}
        testID="enter-next-button"
      />
    </>
  );
  return (
    <NextStepCard caption={caption} actions={actions}>
      <FixtureSides competition={state.competition} fixture={fixture} isOnDark />
    </NextStepCard>
  );
}
