import type { ReactElement } from 'react';
import type { Competition } from '../../domain/competitions/competition';
import type { Fixture } from '../../domain/competitions/fixture';
import { getItem } from '../../domain/core/arrays';
import { formatSideScore, formatSlot } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { insetRect, splitRows, type Rect } from '../parts/rect';
import { estimateTextWidth } from '../parts/textMetrics';
import type { BracketSection } from './boardPages';
import type { BracketLayout } from './bracketLayout';
import { getRowColors } from './rowColors';
import { SizedText } from './SizedText';

interface BracketSideProps {
  competition: Competition;
  fixture: Fixture;
  sideIndex: number;
  rect: Rect;
  layout: BracketLayout;
}

/** A bye is an outline, an undecided opponent a filled row, and a winner a highlighted row in bold. */
function BracketSide({ competition, fixture, sideIndex, rect, layout }: BracketSideProps): ReactElement {
  const { fontSize, direction } = layout;
  const translator = useTranslator();
  const { theme } = useBoardAppearance();
  const { row, highlightedRow } = getRowColors(theme);
  const slot = getItem(fixture.slots, sideIndex);
  const team = typeof slot === 'number' ? competition.participants[slot]?.teamSnapshot : undefined;
  const isWinner = fixture.result?.winnerSideIndex === sideIndex;
  const hasLost = fixture.status === 'played' && !isWinner;
  const score = formatSideScore(fixture, sideIndex, translator);
  const scoreWidth = (estimateTextWidth(score) + 0.5) * fontSize;
  const stripeWidth = fontSize * 0.22;
  const [stripe, , nameRect, scoreRect] = direction.splitColumns(rect, [
    stripeWidth,
    fontSize * 0.3,
    rect.width - stripeWidth - fontSize * 0.3 - scoreWidth,
    scoreWidth,
  ]);
  const surface =
    slot === 'bye'
      ? { borderColor: row, borderWidth: fontSize * 0.07 }
      : { color: isWinner ? highlightedRow : row };
  return (
    <>
      <BoardBox rect={rect} radius={fontSize * 0.18} {...surface} />
      {team && <BoardBox rect={insetRect(stripe, 0, 1)} color={team.colorPrimary} radius={stripeWidth / 2} />}
      <SizedText
        text={formatSlot(competition, slot, translator)}
        rect={nameRect}
        fontSize={team ? fontSize : fontSize * 0.8}
        color={team ? theme.accent : theme.label}
        alignment={direction.start}
        isRegular={!team || hasLost}
        testID={`bracket-${team ? 'name' : slot}`}
      />
      {score !== '' && (
        <SizedText
          text={score}
          rect={scoreRect}
          fontSize={fontSize}
          color={isWinner ? theme.digit : theme.accent}
          isRegular={!isWinner}
        />
      )}
    </>
  );
}

interface BracketTreeProps {
  competition: Competition;
  section: BracketSection;
  layout: BracketLayout;
  /** The row for the names of the rounds. */
  headings: Rect;
}

/** One section of a bracket, on a `BoardCanvas`: the TV's, or the phone's own. */
export function BracketTree({ competition, section, layout, headings }: BracketTreeProps): ReactElement {
  const { translateLabel } = useTranslator();
  const { connector } = getRowColors(useBoardAppearance().theme);
  const { fontSize, thirdPlaceHeading } = layout;
  const headingSize = Math.min(fontSize * 0.85, headings.height * 0.6);
  return (
    <>
      {section.rounds.map((round, roundIndex) => (
        <SizedText
          key={roundIndex}
          text={translateLabel(round.label)}
          rect={{ ...getItem(layout.columns, roundIndex), y: headings.y, height: headings.height }}
          fontSize={headingSize}
        />
      ))}
      {section.thirdPlaceFixture && thirdPlaceHeading && (
        <SizedText
          text={translateLabel(section.thirdPlaceFixture.roundLabel)}
          rect={thirdPlaceHeading}
          fontSize={headingSize}
        />
      )}
      {layout.connectors.map((rect, index) => (
        <BoardBox key={index} rect={rect} color={connector} radius={0} />
      ))}
      {layout.boxes.flatMap(({ fixture, rect }) =>
        splitRows(rect, [1, 1], fontSize * 0.06).map((sideRect, sideIndex) => (
          <BracketSide
            key={`${fixture.id}:${sideIndex}`}
            competition={competition}
            fixture={fixture}
            sideIndex={sideIndex}
            rect={sideRect}
            layout={layout}
          />
        )),
      )}
    </>
  );
}
