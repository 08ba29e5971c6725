import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Header } from '../../components/Header';
import { ModalHost } from '../../components/ModalHost';
import { sharedStyles } from '../../components/sharedStyles';
import { useStableCallback } from '../../components/useStableCallback';
import { ControlCommandsContext, ControlSessionContext } from '../../controls/ControlContext';
import { ButtonRow } from '../../controls/parts/ButtonRow';
import { ControlButton } from '../../controls/parts/ControlButton';
import { UNDO_BAR_HEIGHT, UndoBar } from '../../controls/parts/UndoBar';
import { createEndAction, getMatchOutcome } from '../../domain/match/outcome';
import type { MatchSession } from '../../domain/match/session';
import { useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardHeaderActions } from '../BoardHeaderActions';
import { MatchUnavailable } from '../MatchUnavailable';
import type { ScreenProps } from '../navigation';
import { useFullscreen } from '../useFullscreen';
import { useMatchCommands } from '../useMatchCommands';
import { useMatchSession } from '../useMatchSession';
import { ControlDialogs } from './ControlDialogs';
import { ControlLayout } from './ControlLayout';
import { FullscreenMatch } from './FullscreenMatch';
import { PlayerCreditHost } from './PlayerCreditHost';
import { useControlState } from './useControlState';

interface MatchControlProps {
  session: MatchSession;
  navigation: ScreenProps<'Control'>['navigation'];
}

const MatchControl = memo(function MatchControl({ session, navigation }: MatchControlProps): ReactElement {
  const matchId = session.match.id;
  const { display, matches } = useStores();
  const { translate, translateLabel } = useTranslator();
  const { dispatchAction, undoEvent, redoEvent } = useMatchCommands(matchId);
  const { commands, dialog, setDialog } = useControlState(session);
  const fullscreen = useFullscreen();
  const enterFullscreen = useStableCallback(fullscreen.enterFullscreen);
  const title = translateLabel({ key: session.sport.nameKey });
  const header = useMemo(
    () => <Header title={title} actions={<BoardHeaderActions onEnterFullscreen={enterFullscreen} />} />,
    [title, enterFullscreen],
  );

  useFocusEffect(
    useCallback(() => display.getState().showBoard({ kind: 'match', id: matchId }), [display, matchId]),
  );

  function endMatch(endAction = createEndAction()): void {
    if (dispatchAction(endAction)) navigation.replace('MatchReport', { matchId });
  }

  /** After a reopening, Redo brings back `match_end`. */
  function redoAndShowResult(): void {
    redoEvent();
    if (matches.getState().sessions[matchId]?.match.state === 'ended')
      navigation.replace('MatchReport', { matchId });
  }

  const endLabel = translate('control.endMatch');
  const resultBar = getMatchOutcome(session).isDecided && (
    <ButtonRow isInset minHeight={UNDO_BAR_HEIGHT}>
      <ControlButton
        variant="light"
        icon="flag-checkered"
        label={endLabel}
        accessibilityLabel={endLabel}
        onPress={() => endMatch()}
        testID="end-match-button"
      />
    </ButtonRow>
  );
  const undoBar = (
    <UndoBar
      onUndo={undoEvent}
      onRedo={redoAndShowResult}
      onShowRecentEvents={() => setDialog({ kind: 'recentEvents' })}
      onOpenLog={() => navigation.navigate('Log', { matchId })}
    />
  );

  // Control stays mounted behind the fullscreen board, so that turning the phone loses nothing entered in a dialog.
  const { isFullscreen } = fullscreen;
  return (
    <ControlCommandsContext value={commands}>
      <ControlSessionContext value={session}>
        <View style={isFullscreen ? sharedStyles.hidden : sharedStyles.fill}>
          <ModalHost>
            <ControlLayout
              session={session}
              isVisible={!isFullscreen}
              header={header}
              resultBar={resultBar}
              undoBar={undoBar}
            />
            {session.match.playerCreditOn && <PlayerCreditHost session={session} />}
            {dialog && (
              <ControlDialogs session={session} dialog={dialog} onChange={setDialog} onEndMatch={endMatch} />
            )}
          </ModalHost>
        </View>
        {isFullscreen && <FullscreenMatch session={session} onExit={fullscreen.exitFullscreen} />}
      </ControlSessionContext>
    </ControlCommandsContext>
  );
});

export function ControlScreen({ route, navigation }: ScreenProps<'Control'>): ReactElement {
  const { translate } = useTranslator();
  const { session: newestSession, ...loadState } = useMatchSession(route.params.matchId);
  // The preview draws a new score at once, and the buttons follow in a render that does not block it.
  const session = useDeferredValue(newestSession);
  if (!session) return <MatchUnavailable title={translate('common.appName')} {...loadState} />;
  return <MatchControl key={session.match.id} session={session} navigation={navigation} />;
}
