import { useState, type ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { createDriveAction } from '../../domain/engines/timedPeriods/drive';
import { createDrive } from '../../domain/engines/timedPeriods/state';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';
import { SideColumns } from '../parts/SideColumns';
import { CountdownButton } from './clockButtons';
import { ClockRow } from './ClockRow';
import { DriveDialog } from './DriveDialog';
import { PeriodToolbar } from './PeriodToolbar';
import { PlayDialog } from './PlayDialog';
import { ScoreButtons } from './ScoreButtons';
import { SideActionButton } from './SideActionButton';

const NO_GAIN = { type: 'play', value: 0 };

function SnapButton(): ReactElement {
  const { translate } = useTranslator();
  return (
    <ActionButton
      label={translate('timedPeriods.control.snap')}
      accessibilityLabel={translate('timedPeriods.event.snap')}
      action={{ type: 'play_clock', value: 0 }}
      testID="snap-button"
    />
  );
}

function listPlayClockButtons(
  { state, rules }: TimedSession,
  skipBreakButton: ReactElement | false,
): (ReactElement | false)[] {
  if (rules.playClockMs === 0 || state.isPeriodEnded) return [skipBreakButton];
  return [
    <CountdownButton key="full" type="play_clock" durationMs={rules.playClockMs} />,
    rules.shortPlayClockMs > 0 && (
      <CountdownButton key="short" type="play_clock" durationMs={rules.shortPlayClockMs} />
    ),
    skipBreakButton || <SnapButton key="snap" />,
  ];
}

/** Records each play. Without a drive, Yards and 1st down attempt `NO_GAIN`, whose refusal gives the reason. */
function DriveRow({ session }: { session: TimedSession }): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const [dialog, setDialog] = useState<'play' | 'drive' | null>(null);
  const { state, rules } = session;
  const sideIndex = state.conversionSideIndex === null ? state.possessionSideIndex : null;
  const getLabels = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: label,
  });
  return (
    <ButtonRow isInset>
      <ControlButton
        {...getLabels(translate('timedPeriods.control.yards'))}
        isUnavailable={sideIndex === null}
        onPress={() => (sideIndex === null ? dispatchAction(NO_GAIN) : setDialog('play'))}
        testID="play-button"
      />
      <ActionButton
        {...getLabels(translate('timedPeriods.event.noGain'))}
        action={NO_GAIN}
        testID="no-gain-button"
      />
      <ActionButton
        {...getLabels(translate('timedPeriods.control.firstDown'))}
        action={
          sideIndex === null
            ? NO_GAIN
            : createDriveAction(sideIndex, createDrive(state.drive.ballYards, rules))
        }
        testID="first-down-button"
      />
      <ControlButton
        {...getLabels(translate('timedPeriods.control.setDown'))}
        onPress={() => setDialog('drive')}
        testID="set-down-button"
      />
      {dialog === 'play' && <PlayDialog session={session} onClose={() => setDialog(null)} />}
      {dialog === 'drive' && <DriveDialog session={session} onClose={() => setDialog(null)} />}
    </ButtonRow>
  );
}

export function AmericanFootballPanel({ session }: { session: TimedSession }): ReactElement {
  const { state, rules } = session;
  const hasDowns = rules.downCount > 0;
  return (
    <>
      <PeriodToolbar session={session} />
      <ClockRow
        session={session}
        listButtons={(skipBreakButton) => listPlayClockButtons(session, skipBreakButton)}
      />
      {hasDowns && <DriveRow session={session} />}
      <SideColumns
        marker={{ sideIndex: state.possessionSideIndex, icon: 'football' }}
        renderColumn={(sideIndex, sideName) => (
          <>
            <ScoreButtons session={session} sideIndex={sideIndex} sideName={sideName} />
            <ButtonRow flex={1}>
              {hasDowns && <SideActionButton type="possession" sideIndex={sideIndex} sideName={sideName} />}
              <SideActionButton type="timeout" sideIndex={sideIndex} sideName={sideName} />
            </ButtonRow>
          </>
        )}
      />
    </>
  );
}
