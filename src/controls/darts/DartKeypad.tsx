import { useState, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import {
  BULL,
  createDart,
  getDartLabel,
  MISS,
  OUTER_BULL,
  type Dart,
  type Ring,
} from '../../domain/engines/darts/dartboard';
import { createDartAction } from '../../domain/engines/darts/dartsActions';
import type { DartsRules } from '../../domain/engines/darts/dartsRules';
import type { DartsState } from '../../domain/engines/darts/dartsState';
import { getSideNames } from '../../domain/match/match';
import { fontSizes, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';

const SEGMENT_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
  [11, 12, 13, 14, 15],
  [16, 17, 18, 19, 20],
];
const MULTIPLYING_RINGS = ['double', 'treble'] as const;

/** One tap for a single. Double and Treble apply to the next dart only. */
export function DartKeypad({ session }: PanelProps<DartsRules, DartsState>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const [ring, setRing] = useState<Ring>('single');
  const { throwerIndex } = session.state;
  const side = getItem(getSideNames(session.match), throwerIndex);

  function renderDart(dart: Dart, key: number, fontSize: number): ReactElement {
    const label = translateLabel(getDartLabel(dart));
    return (
      <ActionButton
        key={key}
        variant="scoring"
        action={createDartAction(throwerIndex, dart)}
        label={label}
        fontSize={fontSize}
        accessibilityLabel={translate('darts.control.scoreFor', { score: label, side })}
        onLogged={() => setRing('single')}
        testID={`score-button-${throwerIndex}-${dart.points}`}
      />
    );
  }

  function renderRing(buttonRing: 'double' | 'treble'): ReactElement {
    const label = translate(`darts.control.${buttonRing}`);
    return (
      <ControlButton
        key={buttonRing}
        label={label}
        accessibilityLabel={label}
        isSelected={ring === buttonRing}
        onPress={() => setRing(ring === buttonRing ? 'single' : buttonRing)}
        testID={`ring-button-${buttonRing}`}
      />
    );
  }

  return (
    <>
      {SEGMENT_ROWS.map((segments, rowIndex) => (
        <ButtonRow key={rowIndex} flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
          {segments.map((segment) => renderDart(createDart(ring, segment), segment, fontSizes.display))}
        </ButtonRow>
      ))}
      <ButtonRow flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
        {renderDart(MISS, MISS.points, fontSizes.body)}
        {renderDart(OUTER_BULL, OUTER_BULL.points, fontSizes.display)}
        {renderDart(BULL, BULL.points, fontSizes.heading)}
        {MULTIPLYING_RINGS.map(renderRing)}
      </ButtonRow>
    </>
  );
}
