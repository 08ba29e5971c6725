import type { ReactElement } from 'react';
import { describeEvent } from '../../domain/match/describeEvent';
import { getSideNames } from '../../domain/match/match';
import { findStep } from '../../domain/match/replay';
import { getRedoTarget, getUndoTarget } from '../../domain/match/undoRedo';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlSession } from '../ControlContext';
import { ButtonRow } from './ButtonRow';
import { ControlButton } from './ControlButton';

export const UNDO_BAR_HEIGHT = 46;

interface UndoBarProps {
  onUndo: () => void;
  onRedo: () => void;
  onShowRecentEvents?: () => void;
  onOpenLog?: () => void;
}

/** Undo, which names what it takes back, Redo and Log. */
export function UndoBar({ onUndo, onRedo, onShowRecentEvents, onOpenLog }: UndoBarProps): ReactElement {
  const session = useControlSession();
  const { translate, translateLabel } = useTranslator();
  const sideNames = getSideNames(session.match);
  const undoTarget = getUndoTarget(session);
  const redoTarget = getRedoTarget(session);
  const undoLabel = undoTarget
    ? translateLabel(
        {
          key: 'control.undoEvent',
          params: { event: describeEvent(session, undoTarget, findStep(session, undoTarget.seq)).title },
        },
        sideNames,
      )
    : translate('control.undo');
  const redoLabel = redoTarget
    ? translateLabel(
        { key: 'control.redoEvent', params: { event: describeEvent(session, redoTarget).title } },
        sideNames,
      )
    : translate('control.redo');
  return (
    <ButtonRow isInset minHeight={UNDO_BAR_HEIGHT}>
      <ControlButton
        icon="undo"
        label={undoLabel}
        accessibilityLabel={undoLabel}
        flex={4.2}
        isUnavailable={!undoTarget}
        onPress={onUndo}
        onLongPress={onShowRecentEvents}
        testID="undo-button"
      />
      <ControlButton
        icon="redo"
        accessibilityLabel={redoLabel}
        isUnavailable={!redoTarget}
        onPress={onRedo}
        testID="redo-button"
      />
      {onOpenLog && (
        <ControlButton
          icon="format-list-bulleted"
          label={translate('control.log')}
          accessibilityLabel={translate('control.log')}
          flex={1.6}
          ignoresLock
          onPress={onOpenLog}
          testID="log-button"
        />
      )}
    </ButtonRow>
  );
}
