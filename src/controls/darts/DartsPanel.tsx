import { useState, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import { DARTS_PER_VISIT } from '../../domain/engines/darts/dartboard';
import { readDart } from '../../domain/engines/darts/dartsActions';
import type { DartsRules } from '../../domain/engines/darts/dartsRules';
import {
  formatAverage,
  getThrower,
  needsDoubleIn,
  type DartsState,
} from '../../domain/engines/darts/dartsState';
import { getSideNames } from '../../domain/match/match';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ControlToolbar, ToolButton } from '../parts/ControlToolbar';
import { PadMenu } from '../parts/PadMenu';
import { PadSummary } from '../parts/PadSummary';
import { TurnPad } from '../parts/TurnPad';
import { DartKeypad } from './DartKeypad';
import { VisitKeypad } from './VisitKeypad';

type DartsPanelProps = PanelProps<DartsRules, DartsState>;

/** True when the latest score was a visit total, so that a resumed match keeps its way of entry. */
function wasLastEnteredByVisit({ events }: DartsPanelProps['session']): boolean {
  const lastScore = events.findLast((event) => event.type === 'score');
  return lastScore !== undefined && readDart(lastScore) === null;
}

export function DartsPanel({ session }: DartsPanelProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { state, rules } = session;
  const [entersVisits, setEntersVisits] = useState(() => wasLastEnteredByVisit(session));
  const [isChoosingThrower, setIsChoosingThrower] = useState(false);
  const sideNames = getSideNames(session.match);

  if (state.winnerIndex !== null) {
    return (
      <>
        <ControlToolbar />
        <PadSummary
          icon="trophy"
          title={translateLabel({ key: 'match.result.winner', sideIndex: state.winnerIndex }, sideNames)}
          caption={translate('darts.control.average', {
            average: formatAverage(getItem(state.players, state.winnerIndex)),
          })}
        />
      </>
    );
  }

  const showsThrowerMenu = isChoosingThrower && !state.hasStarted;
  // A visit that was begun dart by dart is finished that way.
  const showsVisitKeypad = entersVisits && state.visit.dartCount === 0;

  function getStatus(): string {
    if (showsThrowerMenu) return translate('darts.control.whoThrowsFirst');
    if (needsDoubleIn(state, rules)) return translate('darts.caption.needsDouble');
    const { remaining } = getThrower(state);
    if (showsVisitKeypad) return translate('darts.caption.remaining', { remaining });
    return translate('darts.control.dartStatus', {
      remaining,
      number: state.visit.dartCount + 1,
      total: DARTS_PER_VISIT,
    });
  }

  function renderPad(): ReactElement {
    if (!showsThrowerMenu)
      return showsVisitKeypad ? <VisitKeypad session={session} /> : <DartKeypad session={session} />;
    const items = sideNames.map((label, sideIndex) => ({
      label,
      action: { type: 'first_thrower', sideIndex },
      testID: `first-thrower-button-${sideIndex}`,
    }));
    return <PadMenu items={items} columnCount={2} onClose={() => setIsChoosingThrower(false)} />;
  }

  return (
    <>
      <ControlToolbar>
        <ToolButton
          icon={entersVisits ? 'bullseye-arrow' : 'dialpad'}
          label={translate(entersVisits ? 'darts.control.byDart' : 'darts.control.byTotal')}
          onPress={() => setEntersVisits(!entersVisits)}
          testID="entry-mode-button"
        />
        {!state.hasStarted && (
          <ToolButton
            icon="numeric-1-circle-outline"
            label={translate('darts.control.firstThrow')}
            isSelected={isChoosingThrower}
            onPress={() => setIsChoosingThrower(!isChoosingThrower)}
            testID="first-thrower-button"
          />
        )}
      </ControlToolbar>
      <TurnPad sideIndex={state.throwerIndex} icon="bullseye-arrow" status={getStatus()}>
        {renderPad()}
      </TurnPad>
    </>
  );
}
