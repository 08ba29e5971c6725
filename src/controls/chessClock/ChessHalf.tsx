import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChessSide } from '../../boards/chessClock/useChessSide';
import { AppText } from '../../components/AppText';
import { getLineStyle } from '../../components/getLineStyle';
import { Icon } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import { useClockReading } from '../../components/useClockReading';
import { useWindowSize } from '../../components/WindowSizeProvider';
import { getItem } from '../../domain/core/arrays';
import type { Timer } from '../../domain/core/clock';
import { getChessResult } from '../../domain/engines/chessClock/chessResult';
import type { ChessRules } from '../../domain/engines/chessClock/chessRules';
import type { ChessState } from '../../domain/engines/chessClock/chessState';
import { getPressAction } from '../../domain/engines/chessClock/chessTimers';
import { getTextColorOn } from '../../theme/contrast';
import { colors, darkColors, spacing } from '../../theme/tokens';
import type { TranslationKey } from '../../translations/translator';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { ButtonRow } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';

/** Limits of the reading's font size: a fraction of the window's height, and the window widths that its characters share. */
const READING_HEIGHT_SCALE = 0.135;
const READING_WIDTH_SCALE = 1.5;

interface ChessHalfProps extends PanelProps<ChessRules, ChessState> {
  sideIndex: number;
  isUpsideDown?: boolean;
}

function Reading({
  timer,
  showTenths,
  color,
  testID,
}: {
  timer: Timer;
  showTenths: boolean;
  color: string;
  testID: string;
}): ReactElement {
  const { width, height } = useWindowSize();
  const text = useClockReading(timer, { showTenths, showHours: true });
  const fontSize = Math.min(height * READING_HEIGHT_SCALE, (width * READING_WIDTH_SCALE) / text.length);
  return (
    <AppText
      variant="display"
      color={color}
      isLeftToRight
      allowFontScaling={false}
      style={getLineStyle(fontSize, fontSize * 1.15)}
      testID={testID}
    >
      {text}
    </AppText>
  );
}

function DelayReading({ timer, color }: { timer: Timer; color: string }): ReactElement {
  const { translate } = useTranslator();
  const seconds = useClockReading(timer, { showSecondsOnly: true });
  return (
    <AppText variant="label" color={color} allowFontScaling={false}>
      {translate('chessClock.control.delay', { seconds })}
    </AppText>
  );
}

function getStatusKey({ rules, state, clock }: ChessHalfProps['session'], sideIndex: number): TranslationKey {
  const { isDecided, leaderSideIndex } = getChessResult(state, rules);
  if (isDecided) {
    if (leaderSideIndex === null) return 'chessClock.event.draw';
    if (leaderSideIndex === sideIndex) return 'chessClock.control.won';
    return state.flaggedSideIndex === sideIndex ? 'chessClock.control.flagged' : 'chessClock.control.lost';
  }
  if (state.activeSideIndex === sideIndex) return 'chessClock.control.toMove';
  return clock.running ? 'chessClock.control.waiting' : 'chessClock.control.tapToStart';
}

/** One player's half of the clock: lime on that player's turn, and red when time is low. */
export function ChessHalf({ session, sideIndex, isUpsideDown }: ChessHalfProps): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const { rules, state, match } = session;
  const team = getItem(match.sides, sideIndex).teamSnapshot;
  const { timer, delayTimer, isActive, isTimeLow, isFlagged } = useChessSide(session, sideIndex);
  const turnColor = isTimeLow ? colors.danger : darkColors.highlight;
  const backgroundColor = isActive || isFlagged ? turnColor : darkColors.button;
  const color = getTextColorOn(backgroundColor);
  const statusText = translate(getStatusKey(session, sideIndex));
  return (
    <ButtonRow flex={1} isInset>
      <ControlButton
        accessibilityLabel={translate('chessClock.control.press', { side: team.name, status: statusText })}
        style={isActive || isFlagged ? { backgroundColor } : undefined}
        onPress={() => dispatchAction(getPressAction(session, sideIndex))}
        testID={`chess-half-${sideIndex}`}
      >
        <View style={[styles.face, isUpsideDown && styles.upsideDown]}>
          <View style={[sharedStyles.row, styles.line]}>
            <TeamBadge team={team} size={24} />
            <AppText
              variant="title"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={sharedStyles.shrink}
            >
              {team.name}
            </AppText>
            <AppText variant="large" color={color} allowFontScaling={false} style={styles.moveCount}>
              {translate('chessClock.board.moveCount', { count: getItem(state.moveCounts, sideIndex) })}
            </AppText>
          </View>
          <Reading
            timer={timer}
            showTenths={rules.showTenths}
            color={color}
            testID={`chess-time-${sideIndex}`}
          />
          <View style={sharedStyles.row}>
            {isTimeLow && <Icon name={isFlagged ? 'flag' : 'alert'} color={color} />}
            <AppText variant="label" color={color} numberOfLines={1} allowFontScaling={false}>
              {statusText}
            </AppText>
            {delayTimer && <DelayReading timer={delayTimer} color={color} />}
          </View>
        </View>
      </ControlButton>
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  face: { maxWidth: '100%', alignItems: 'center', paddingHorizontal: spacing.sm },
  line: { maxWidth: '100%' },
  moveCount: { flexShrink: 0 },
  upsideDown: { transform: [{ rotate: '180deg' }] },
});
