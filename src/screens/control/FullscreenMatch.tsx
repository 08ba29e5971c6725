import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MatchBoard } from '../../boards/MatchBoard';
import { IconButton } from '../../components/IconButton';
import { useControlCommands } from '../../controls/ControlContext';
import { CONTROL_DEFS } from '../../controls/controlDefs';
import { getClockToggleAction } from '../../domain/match/clockToggle';
import type { MatchSession } from '../../domain/match/session';
import { useAppStore } from '../../stores/StoresContext';
import { getBoardTheme } from '../../theme/boardThemes';
import { useTranslator } from '../../translations/TranslatorContext';
import { FullscreenBoard } from '../FullscreenBoard';
import { useMatchCommands } from '../useMatchCommands';

/** The match's board on the whole phone. In tap-to-score mode a tap scores, and two corner buttons undo and run the clock. */
export function FullscreenMatch({
  session,
  onExit,
}: {
  session: MatchSession;
  onExit: () => void;
}): ReactElement {
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();
  const { sevenSegment, tapToScore } = useAppStore('settings', (state) => state.settings);
  const { isLocked } = useControlCommands();
  const { dispatchAction, undoEvent } = useMatchCommands(session.match.id);
  const controlDef = CONTROL_DEFS[session.sport.boardLayout];
  const theme = getBoardTheme(session.match.themeId);
  const isTapEnabled = tapToScore && !isLocked && controlDef.getTapAction !== undefined;
  const { running } = session.clock;

  function handleTap(sideIndex: number): void {
    const action = controlDef.getTapAction?.(session, sideIndex);
    if (action) dispatchAction(action);
  }

  return (
    <FullscreenBoard
      backgroundColor={theme.bg}
      onExit={onExit}
      onTapHalf={isTapEnabled ? handleTap : undefined}
      renderBoard={(size) => (
        <MatchBoard
          {...size}
          session={session}
          isSevenSegment={sevenSegment}
          isAnimated
          testID="fullscreen-board"
        />
      )}
    >
      {isTapEnabled && (
        <View
          style={[styles.corners, { top: insets.top, marginHorizontal: Math.max(insets.left, insets.right) }]}
        >
          <IconButton
            icon="undo"
            color={theme.label}
            accessibilityLabel={translate('control.undo')}
            onPress={undoEvent}
            testID="undo-button"
          />
          {session.hasGameClock && (
            <IconButton
              icon={running ? 'pause' : 'play'}
              color={theme.label}
              accessibilityLabel={translate(running ? 'control.stopClock' : 'control.startClock')}
              onPress={() => dispatchAction(getClockToggleAction(session))}
              testID="clock-toggle-button"
            />
          )}
        </View>
      )}
    </FullscreenBoard>
  );
}

const styles = StyleSheet.create({
  corners: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
