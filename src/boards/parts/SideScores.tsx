import { Fragment, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { getItem } from '../../domain/core/arrays';
import type { MatchSide } from '../../domain/match/match';
import { BoardBox } from './BoardBox';
import { useBoardAppearance } from './BoardCanvas';
import { Digits } from './Digits';
import { NameBand } from './NameBand';
import type { TwoSidedLayout } from './twoSidedLayout';

/** A longer score is drawn in the plain face, which has no unlit positions. */
const MAX_SEGMENT_DIGIT_COUNT = 3;

interface SideScoresProps {
  layout: TwoSidedLayout;
  sides: readonly MatchSide[];
  scoreTexts: readonly string[];
  /** The side whose name band shows `icon`, with the `testID` `board-marker-<sideIndex>`. */
  marker?: { sideIndex: number | null; icon: IconName };
}

/** Both name bands, both scores and the divider of a two-sided board. */
export function SideScores({ layout, sides, scoreTexts, marker }: SideScoresProps): ReactElement {
  const { theme } = useBoardAppearance();
  // Both scores have the same number of positions, and so the same size.
  const digitCount = Math.max(2, ...scoreTexts.map(({ length }) => length));
  return (
    <>
      <BoardBox rect={layout.divider} color={theme.unlitDigit} />
      {layout.sides.map(({ name, score }, sideIndex) => (
        <Fragment key={sideIndex}>
          <NameBand
            team={getItem(sides, sideIndex).teamSnapshot}
            rect={name}
            markerIcon={marker?.sideIndex === sideIndex ? marker.icon : undefined}
            markerTestID={`board-marker-${sideIndex}`}
          />
          <Digits
            text={getItem(scoreTexts, sideIndex)}
            rect={score}
            minDigitCount={Math.min(digitCount, MAX_SEGMENT_DIGIT_COUNT)}
            pulses
            testID={`board-score-${sideIndex}`}
          />
        </Fragment>
      ))}
    </>
  );
}
