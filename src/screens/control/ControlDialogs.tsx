import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useControlCommands } from '../../controls/ControlContext';
import { CONTROL_DEFS } from '../../controls/controlDefs';
import type { MatchAction } from '../../domain/core/events';
import { getSideNames } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import { AdjustClockDialog } from '../../modals/AdjustClockDialog';
import { ControlMenuDialog } from '../../modals/ControlMenuDialog';
import { EndMatchDialog } from '../../modals/EndMatchDialog';
import { RecentEventsDialog } from '../../modals/RecentEventsDialog';
import { SetScoreDialog } from '../../modals/SetScoreDialog';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import { EntryDialogs } from '../log/EntryDialogs';
import type { ControlDialog } from './useControlState';

interface ControlDialogsProps {
  session: MatchSession;
  dialog: ControlDialog;
  onChange: (dialog: ControlDialog | null) => void;
  onEndMatch: (endAction: MatchAction) => void;
}

/** The dialog that is open over Control. */
export function ControlDialogs({ session, dialog, onChange, onEndMatch }: ControlDialogsProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { dispatchAction, swapColumns } = useControlCommands();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const backgroundReading = useAppStore(
    'clockMonitor',
    (state) => state.backgroundReadings[session.match.id],
  );
  const { sport, clock, rules, match } = session;
  const onClose = (): void => onChange(null);

  switch (dialog.kind) {
    case 'menu':
      return (
        <ControlMenuDialog
          controlDef={CONTROL_DEFS[sport.boardLayout]}
          settings={settings}
          onChangeSettings={updateSettings}
          onSetScore={
            sport.engine.getScoreForm?.(session, 0).length ? () => onChange({ kind: 'setScore' }) : undefined
          }
          onSwapColumns={() => {
            swapColumns();
            onClose();
          }}
          onEndMatch={() => onChange({ kind: 'endMatch' })}
          onClose={onClose}
        />
      );
    case 'adjustClock': {
      const backgroundReadingMs =
        backgroundReading?.periodIndex === clock.periodIndex ? backgroundReading.readingMs : undefined;
      return (
        <AdjustClockDialog
          session={session}
          initialSideIndex={dialog.sideIndex}
          backgroundReadingMs={backgroundReadingMs}
          onAction={dispatchAction}
          onClose={onClose}
        />
      );
    }
    case 'endPeriod': {
      const period = sport.engine.getPeriodLabel(clock.periodIndex, rules);
      return (
        <ConfirmDialog
          title={translateLabel({ key: 'control.period.title', params: { period } }, getSideNames(match))}
          message={translate('control.period.message')}
          confirmLabel={translate('control.period.confirm')}
          onConfirm={() => {
            dispatchAction({ type: 'period_end' });
            onClose();
          }}
          onCancel={onClose}
        />
      );
    }
    case 'endMatch':
      return <EndMatchDialog session={session} onEndMatch={onEndMatch} onClose={onClose} />;
    case 'setScore':
      return <SetScoreDialog session={session} onAction={dispatchAction} onClose={onClose} />;
    case 'recentEvents':
      return (
        <RecentEventsDialog
          session={session}
          onSelectEntry={(entry) => onChange({ kind: 'entry', entry })}
          onClose={onClose}
        />
      );
    case 'entry':
      return <EntryDialogs session={session} entry={dialog.entry} onClose={onClose} />;
  }
}
