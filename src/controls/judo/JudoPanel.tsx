import type { ReactElement } from 'react';
import type { JudoRules } from '../../domain/engines/judo/judoRules';
import { isGoldenScoreDue, type JudoState } from '../../domain/engines/judo/judoState';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ActionMenuTool } from '../parts/ActionMenuTool';
import { ButtonRow } from '../parts/ButtonRow';
import { ClockToggleButton } from '../parts/ClockToggleButton';
import { AdjustClockTool, ControlToolbar, ToolButton } from '../parts/ControlToolbar';
import { SideColumns } from '../parts/SideColumns';
import { JudokaButtons } from './JudokaButtons';

type JudoPanelProps = PanelProps<JudoRules, JudoState>;

function ClockButtons({ session: { rules, state } }: JudoPanelProps): ReactElement {
  const { translate } = useTranslator();
  if (isGoldenScoreDue(state, rules)) {
    const label = translate('judo.control.startGoldenScore');
    return (
      <ActionButton
        variant="light"
        action={{ type: 'period_start' }}
        icon="play"
        label={label}
        accessibilityLabel={label}
        testID="golden-score-button"
      />
    );
  }
  return (
    <>
      <ClockToggleButton flex={2.2} />
      {state.hold && (
        <>
          <ActionButton
            action={{ type: 'hold_switch' }}
            icon="swap-horizontal"
            caption={translate('judo.control.switchHold')}
            accessibilityLabel={translate('judo.control.switchHoldLabel')}
            testID="hold-switch-button"
          />
          <ActionButton
            action={{ type: 'hold_cancel' }}
            icon="close"
            caption={translate('judo.control.cancelHold')}
            accessibilityLabel={translate('judo.control.cancelHoldLabel')}
            testID="hold-cancel-button"
          />
        </>
      )}
    </>
  );
}

export function JudoPanel({ session }: JudoPanelProps): ReactElement {
  const { translate } = useTranslator();
  const { requestEndPeriod } = useControlCommands();
  const hansokuMakeChoices = session.match.sides.map(({ sideIndex, teamSnapshot: team }) => ({
    title: team.name,
    action: { type: 'foul', sideIndex, detail: { penalty: 'hansokuMake' } },
    team,
    testID: `hansoku-make-button-${sideIndex}`,
  }));
  return (
    <>
      <ControlToolbar>
        <AdjustClockTool />
        <ToolButton
          icon="flag"
          label={translate('judo.control.endTime')}
          onPress={requestEndPeriod}
          testID="end-period-button"
        />
        <ActionMenuTool
          icon="card"
          label={translate('judo.control.hansokuMake')}
          title={translate('judo.control.hansokuMakeTitle')}
          choices={hansokuMakeChoices}
          testID="hansoku-make-button"
        />
      </ControlToolbar>
      <ButtonRow isInset minHeight={52}>
        <ClockButtons session={session} />
      </ButtonRow>
      <SideColumns
        renderColumn={(sideIndex, sideName) => (
          <JudokaButtons session={session} sideIndex={sideIndex} sideName={sideName} />
        )}
      />
    </>
  );
}
