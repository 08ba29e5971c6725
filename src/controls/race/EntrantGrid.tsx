import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sharedStyles } from '../../components/sharedStyles';
import { createRange, getItem } from '../../domain/core/arrays';
import type { RaceRules } from '../../domain/engines/race/raceRules';
import { formatEntrantTime } from '../../domain/engines/race/raceStandings';
import {
  getLapCount,
  isOnLastLap,
  isRacing,
  type Entrant,
  type RaceState,
} from '../../domain/engines/race/raceState';
import type { MatchSide } from '../../domain/match/match';
import { fontSizes, sizes, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ButtonRow, CONTROL_GAP } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';

/** With three columns, these rows hold the nine lanes that fit the smallest phone. A larger field scrolls. */
const MAX_FIXED_ROW_COUNT = 3;

interface EntrantGridProps extends PanelProps<RaceRules, RaceState> {
  /** What a tap does, for the buttons' captions. */
  tapMode: 'lap' | 'finish' | 'choose';
  onPress: (sideIndex: number) => void;
  onLongPress: (sideIndex: number) => void;
}

/** The names that fit one line in large type, and two lines of a wide button in medium type. */
const MAX_SHORT_NAME_LENGTH = 10;
const MAX_MEDIUM_NAME_LENGTH = 24;

function getColumnCount(entrantCount: number): number {
  return entrantCount > 2 * MAX_FIXED_ROW_COUNT ? 3 : 2;
}

function getNameFontSize(name: string, entrantCount: number): number {
  const isWide = getColumnCount(entrantCount) === 2;
  if (name.length <= MAX_SHORT_NAME_LENGTH) return isWide ? fontSizes.display : fontSizes.label;
  return isWide && name.length <= MAX_MEDIUM_NAME_LENGTH ? fontSizes.label : fontSizes.caption;
}

function groupIntoRows(sides: readonly MatchSide[]): MatchSide[][] {
  const columnCount = getColumnCount(sides.length);
  return createRange(Math.ceil(sides.length / columnCount)).map((rowIndex) =>
    sides.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** One button for each entrant. They keep their positions throughout the race. */
export function EntrantGrid({
  session: { rules, state, match },
  tapMode,
  onPress,
  onLongPress,
}: EntrantGridProps): ReactElement {
  const { translate } = useTranslator();

  function getCaption(entrant: Entrant): string {
    if (tapMode === 'choose') return translate('race.control.choose');
    if (!isRacing(entrant)) return formatEntrantTime(entrant, rules);
    if (tapMode === 'finish' || isOnLastLap(entrant, rules)) return translate('race.action.finish');
    return translate('race.lapNumber', { lapNumber: getLapCount(entrant) + 1 });
  }

  function renderButton({ sideIndex, teamSnapshot: { name, colorPrimary } }: MatchSide): ReactElement {
    const entrant = getItem(state.entrants, sideIndex);
    const caption = getCaption(entrant);
    return (
      <ControlButton
        key={sideIndex}
        variant={isRacing(entrant) ? 'gradient' : 'flat'}
        label={name}
        caption={caption}
        fontSize={getNameFontSize(name, match.sides.length)}
        style={{
          borderStartColor: colorPrimary,
          borderStartWidth: spacing.sm,
          minHeight: sizes.scoringTarget,
        }}
        accessibilityLabel={translate('race.control.entrant', { side: name, status: caption })}
        onPress={() => onPress(sideIndex)}
        onLongPress={() => onLongPress(sideIndex)}
        testID={`entrant-button-${sideIndex}`}
      />
    );
  }

  const rows = groupIntoRows(match.sides);
  if (rows.length > MAX_FIXED_ROW_COUNT || rules.hasFinishQueue) {
    return (
      <FlatList
        data={rows}
        renderItem={({ item }) => <ButtonRow isInset>{item.map(renderButton)}</ButtonRow>}
        style={sharedStyles.fill}
        contentContainerStyle={styles.rows}
      />
    );
  }
  return (
    <View style={[sharedStyles.fill, styles.rows]}>
      {rows.map((sides, rowIndex) => (
        <ButtonRow key={rowIndex} isInset flex={1}>
          {sides.map(renderButton)}
        </ButtonRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: CONTROL_GAP } });
