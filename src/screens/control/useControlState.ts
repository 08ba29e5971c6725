import { useMemo, useState } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { useStableCallback } from '../../components/useStableCallback';
import type { ControlCommands } from '../../controls/ControlContext';
import { CONTROL_DEFS } from '../../controls/controlDefs';
import { getRemainingMs } from '../../domain/core/clock';
import type { MatchLogEntry } from '../../domain/match/logEntries';
import { validateAction } from '../../domain/match/recordAction';
import type { MatchSession } from '../../domain/match/session';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import { useMatchCommands } from '../useMatchCommands';

export type ControlDialog =
  | { kind: 'menu' | 'endPeriod' | 'endMatch' | 'setScore' | 'recentEvents' }
  | { kind: 'adjustClock'; sideIndex?: number }
  | { kind: 'entry'; entry: MatchLogEntry };

interface ControlState {
  commands: ControlCommands;
  dialog: ControlDialog | null;
  setDialog(dialog: ControlDialog | null): void;
}

/** The lock, the column order and the open dialog of Control, and the commands that panels call. */
export function useControlState(session: MatchSession): ControlState {
  const { audio, haptics, time } = useAdapters();
  const { settings, toast } = useStores();
  const { translate } = useTranslator();
  const { dispatchAction } = useMatchCommands(session.match.id);
  const [isLocked, setIsLocked] = useState(false);
  const [isSwappedByOperator, setIsSwappedByOperator] = useState(false);
  const [dialog, setDialog] = useState<ControlDialog | null>(null);
  const followsEnds = useAppStore('settings', (state) => state.settings.followEnds);
  const isSwappedByEnds =
    followsEnds && CONTROL_DEFS[session.sport.boardLayout].areEndsSwapped?.(session) === true;
  const areColumnsSwapped = isSwappedByOperator !== isSwappedByEnds;

  const requestEndPeriod = useStableCallback(() => {
    const nowMs = time.getNowMs();
    const isAllowed = validateAction(session, { type: 'period_end' }, nowMs) === null;
    if (isAllowed && getRemainingMs(session.clock, nowMs) > 0) setDialog({ kind: 'endPeriod' });
    else dispatchAction({ type: 'period_end' });
  });

  const commands = useMemo<ControlCommands>(
    () => ({
      isLocked,
      areColumnsSwapped,
      dispatchAction,
      requestEndPeriod,
      openClockAdjust: (sideIndex) => setDialog({ kind: 'adjustClock', sideIndex }),
      openMenu: () => setDialog({ kind: 'menu' }),
      swapColumns: () => setIsSwappedByOperator((isSwapped) => !isSwapped),
      toggleLock: () => setIsLocked(!isLocked),
      playHorn() {
        if (settings.getState().settings.sound) audio.playHorn();
        else toast.getState().showToast(translate('control.soundOff'));
      },
      showLockedMessage() {
        haptics.playFeedback('warning');
        toast.getState().showToast(translate('control.locked'));
      },
    }),
    [
      areColumnsSwapped,
      audio,
      dispatchAction,
      haptics,
      isLocked,
      requestEndPeriod,
      settings,
      toast,
      translate,
    ],
  );

  return { commands, dialog, setDialog };
}
