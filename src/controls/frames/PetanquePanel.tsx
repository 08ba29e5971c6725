import type { ReactElement } from 'react';
import { createRange } from '../../domain/core/arrays';
import { getOpponentIndex } from '../../domain/core/sides';
import type { PetanqueRules, PetanqueState } from '../../domain/engines/frames/petanqueEngine';
import { sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ClockToggleButton } from '../parts/ClockToggleButton';
import { AdjustClockTool, ControlToolbar, SwapColumnsTool, ToolButton } from '../parts/ControlToolbar';
import { SideColumns } from '../parts/SideColumns';

/** The scores of an end, in rows; the frequent low scores get the larger buttons. */
function listValueRows(bouleCount: number): number[][] {
  const values = createRange(bouleCount).map((index) => index + 1);
  const rowLength = bouleCount > 6 ? 3 : 2;
  const firstRowLength = bouleCount > 5 ? 2 : 1;
  const rows = [
    values.slice(0, firstRowLength),
    values.slice(firstRowLength, firstRowLength + rowLength),
    values.slice(firstRowLength + rowLength),
  ];
  return rows.filter((row) => row.length > 0);
}

export function PetanquePanel({
  session: { rules, state, hasGameClock },
}: PanelProps<PetanqueRules, PetanqueState>): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const voidEndLabel = translate('frames.petanque.voidEnd');

  function renderColumn(sideIndex: number, side: string): ReactElement[] {
    return listValueRows(rules.bouleCount).map((values, rowIndex) => (
      <ButtonRow key={rowIndex} flex={rowIndex === 0 ? 3 : 2} minHeight={sizes.scoringTarget}>
        {values.map((value) => (
          <ActionButton
            key={value}
            variant="scoring"
            action={{ type: 'score', sideIndex, value }}
            label={`+${value}`}
            accessibilityLabel={translate('frames.control.addPoints', { count: value, side })}
            testID={`score-button-${sideIndex}-${value}`}
          />
        ))}
      </ButtonRow>
    ));
  }

  return (
    <>
      <ControlToolbar>
        <ToolButton
          icon="record-circle"
          label={translate('frames.control.jack')}
          onPress={() =>
            dispatchAction({ type: 'first_side', sideIndex: getOpponentIndex(state.firstSideIndex) })
          }
          testID="first-side-button"
        />
        <SwapColumnsTool />
        {hasGameClock && <AdjustClockTool />}
      </ControlToolbar>
      <ButtonRow isInset minHeight={50}>
        {hasGameClock && <ClockToggleButton flex={1.6} />}
        <ActionButton
          action={{ type: 'void_end' }}
          label={voidEndLabel}
          accessibilityLabel={voidEndLabel}
          testID="void-end-button"
        />
      </ButtonRow>
      <SideColumns
        renderColumn={renderColumn}
        marker={{ sideIndex: state.firstSideIndex, icon: 'record-circle' }}
      />
    </>
  );
}
