import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { BracketSection } from '../../boards/competitions/boardPages';
import { getBracketRowCount, layOutBracket } from '../../boards/competitions/bracketLayout';
import { BracketTree } from '../../boards/competitions/BracketTree';
import { BoardCanvas } from '../../boards/parts/BoardCanvas';
import { useReadingDirection } from '../../boards/parts/readingDirection';
import { getRectStyle } from '../../boards/parts/rect';
import type { Competition } from '../../domain/competitions/competition';
import { canEnterResult, type Fixture } from '../../domain/competitions/fixture';
import { DEFAULT_THEME } from '../../theme/boardThemes';
import { darkColors, spacing } from '../../theme/tokens';
import { formatFixture } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import { BracketScrollView } from './BracketScrollView';

const FONT_SIZE = 14;
const ROW_HEIGHT = 82;
/** As high as the scroll arrows, which share its line. */
const HEADING_HEIGHT = 44;
/** A round's boxes and the connectors after them. */
const MIN_ROUND_WIDTH = 146;

interface BracketCardProps {
  competition: Competition;
  section: BracketSection;
  /** The card's own width. A wider tree scrolls sideways. */
  width: number;
  onOpen: (fixture: Fixture) => void;
}

/** One section of a bracket as a tree whose matches can be tapped. */
export const BracketCard = memo(function BracketCard({
  competition,
  section,
  width,
  onOpen,
}: BracketCardProps): ReactElement {
  const translator = useTranslator();
  const area = {
    x: spacing.md,
    y: spacing.xs + HEADING_HEIGHT,
    width: Math.max(width - 2 * spacing.md, section.rounds.length * MIN_ROUND_WIDTH),
    height: getBracketRowCount(section) * ROW_HEIGHT,
  };
  const layout = layOutBracket(section, area, FONT_SIZE, useReadingDirection());
  const treeWidth = area.width + 2 * spacing.md;
  return (
    <BracketScrollView overflowWidth={treeWidth - width} stepWidth={MIN_ROUND_WIDTH}>
      <View>
        <View aria-hidden>
          <BoardCanvas
            width={treeWidth}
            height={area.y + area.height + spacing.sm}
            theme={DEFAULT_THEME}
            isSevenSegment={false}
            isAnimated={false}
          >
            <BracketTree
              competition={competition}
              section={section}
              layout={layout}
              headings={{ ...area, y: spacing.md, height: HEADING_HEIGHT - spacing.lg }}
            />
          </BoardCanvas>
        </View>
        {layout.boxes.map(({ fixture, rect }) => (
          <Pressable
            key={fixture.id}
            role="button"
            accessibilityLabel={`${translator.translateLabel(fixture.roundLabel)}, ${formatFixture(competition, fixture, translator)}`}
            disabled={!canEnterResult(fixture)}
            onPress={() => onOpen(fixture)}
            style={({ pressed }) => [getRectStyle(rect), pressed && styles.pressed]}
            testID={`fixture-${fixture.id}`}
          />
        ))}
      </View>
    </BracketScrollView>
  );
});

const styles = StyleSheet.create({
  pressed: { backgroundColor: darkColors.headerButton },
});
