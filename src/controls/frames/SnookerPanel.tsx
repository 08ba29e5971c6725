import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResultText } from '../../boards/parts/useResultText';
import { AppText } from '../../components/AppText';
import { getItem } from '../../domain/core/arrays';
import {
  isMatchWon,
  RED_VALUE,
  type SnookerRules,
  type SnookerState,
} from '../../domain/engines/frames/snookerState';
import { getTextColorOn } from '../../theme/contrast';
import { fontSizes, sizes, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import type { ActionChoice } from '../parts/ActionMenuDialog';
import { ActionMenuTool } from '../parts/ActionMenuTool';
import { ButtonRow, CONTROL_GAP } from '../parts/ButtonRow';
import { ControlToolbar, ToolButton } from '../parts/ControlToolbar';
import { PadSummary } from '../parts/PadSummary';
import { BallButton } from './BallButton';
import { SnookerFoulButtons } from './SnookerFoulButtons';

const COLOR_VALUE_ROWS = [
  [2, 3, 4],
  [5, 6, 7],
];

function SnookerResult({ session }: PanelProps<SnookerRules, SnookerState>): ReactElement {
  const { translate } = useTranslator();
  return (
    <>
      <ControlToolbar />
      <PadSummary
        icon="trophy"
        title={useResultText(session) ?? ''}
        caption={translate('frames.board.highestBreak', { points: Math.max(...session.state.highestBreaks) })}
      />
    </>
  );
}

/** One set of buttons, on the colour of the player at the table. */
export function SnookerPanel({ session }: PanelProps<SnookerRules, SnookerState>): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const { sides } = session.match;
  const sideIndex = session.state.frame.strikerIndex;
  const { name: side, colorPrimary } = getItem(sides, sideIndex).teamSnapshot;

  if (isMatchWon(session.state, session.rules)) return <SnookerResult session={session} />;

  function listSideChoices(type: string, testID: string): ActionChoice[] {
    return sides.map(({ sideIndex: choiceIndex, teamSnapshot: team }) => ({
      title: team.name,
      action: { type, sideIndex: choiceIndex },
      team,
      testID: `${testID}-${choiceIndex}`,
    }));
  }

  return (
    <>
      <ControlToolbar>
        <ActionMenuTool
          icon="play"
          label={translate('frames.control.first')}
          title={translate('frames.control.firstTitle')}
          choices={listSideChoices('first_side', 'first-side-button')}
          testID="first-side-button"
        />
        <ToolButton
          icon="minus-circle-outline"
          label={translate('frames.control.removeRed')}
          onPress={() => dispatchAction({ type: 'red_removed' })}
          testID="remove-red-button"
        />
        <ActionMenuTool
          icon="flag-outline"
          label={translate('frames.control.concede')}
          title={translate('frames.control.concedeTitle')}
          choices={listSideChoices('frame_conceded', 'concede-button')}
          testID="concede-button"
        />
      </ControlToolbar>
      <View style={[styles.table, { backgroundColor: colorPrimary }]}>
        <AppText
          variant="title"
          color={getTextColorOn(colorPrimary)}
          isCentered
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
          testID="snooker-striker"
        >
          {translate('frames.control.atTable', { side })}
        </AppText>
        <ButtonRow flex={3} minHeight={sizes.scoringTarget}>
          <BallButton value={RED_VALUE} sideIndex={sideIndex} sideName={side} />
          <ActionButton
            variant="light"
            action={{ type: 'turn_end', sideIndex }}
            icon="swap-horizontal"
            label={translate('frames.control.endVisit')}
            fontSize={fontSizes.heading}
            accessibilityLabel={translate('frames.event.turnEnd', { side })}
            testID="end-visit-button"
          />
        </ButtonRow>
        {COLOR_VALUE_ROWS.map((values, rowIndex) => (
          <ButtonRow key={rowIndex} flex={2} minHeight={sizes.scoringTarget} isLeftToRight>
            {values.map((value) => (
              <BallButton key={value} value={value} sideIndex={sideIndex} sideName={side} />
            ))}
          </ButtonRow>
        ))}
        <SnookerFoulButtons session={session} strikerName={side} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, gap: CONTROL_GAP, padding: spacing.sm, paddingTop: spacing.xs },
  name: { lineHeight: 20 },
});
