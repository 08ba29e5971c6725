import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { createRange } from '../../domain/core/arrays';
import { createDriveAction, getYardLine } from '../../domain/engines/timedPeriods/drive';
import { getSideNames } from '../../domain/match/match';
import { spacing } from '../../theme/tokens';
import { parseWholeNumber } from '../../translations/parseNumbers';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { YardsField } from './YardsField';

const HALVES = ['ownHalf', 'opponentHalf'] as const;

/** Sets possession, down, distance and ball position at once, as after a kick. */
export function DriveDialog({
  session: { state, rules, match },
  onClose,
}: {
  session: TimedSession;
  onClose: () => void;
}): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const { drive } = state;
  const midfieldYards = Math.floor(rules.fieldLengthYards / 2);
  const [sideIndex, setSideIndex] = useState(state.possessionSideIndex ?? 0);
  const [down, setDown] = useState(drive.down);
  const [half, setHalf] = useState<(typeof HALVES)[number]>(
    drive.ballYards <= midfieldYards ? 'ownHalf' : 'opponentHalf',
  );
  const initialDistanceText = String(drive.distanceYards);
  const initialYardLineText = String(getYardLine(drive.ballYards, rules));
  const [distanceText, setDistanceText] = useState(initialDistanceText);
  const [yardLineText, setYardLineText] = useState(initialYardLineText);
  const maxDistanceYards = rules.fieldLengthYards - 1;
  const distanceYards = parseWholeNumber(distanceText, 1, maxDistanceYards);
  const yardLine = parseWholeNumber(yardLineText, 1, midfieldYards);

  function saveDrive(): void {
    if (distanceYards === null || yardLine === null) return;
    const ballYards = half === 'ownHalf' ? yardLine : rules.fieldLengthYards - yardLine;
    if (dispatchAction(createDriveAction(sideIndex, { down, distanceYards, ballYards }))) onClose();
  }

  return (
    <Dialog
      title={translate('timedPeriods.control.driveTitle')}
      onClose={onClose}
      hasChanges={distanceText !== initialDistanceText || yardLineText !== initialYardLineText}
      actions={
        <DialogActions
          confirmLabel={translate('common.save')}
          isConfirmDisabled={distanceYards === null || yardLine === null}
          onConfirm={saveDrive}
          onCancel={onClose}
        />
      }
      testID="drive-dialog"
    >
      <SegmentedTabs
        options={getSideNames(match).map((label, value) => ({ label, value }))}
        value={sideIndex}
        onChange={setSideIndex}
        testID="drive-side"
      />
      <SegmentedTabs
        options={createRange(rules.downCount).map((index) => ({
          value: index + 1,
          label: translateLabel({ key: `timedPeriods.drive.down${index + 1}` }),
        }))}
        value={down}
        onChange={setDown}
        testID="drive-down"
      />
      <View style={styles.fields}>
        <YardsField
          label={translate('timedPeriods.control.distance')}
          text={distanceText}
          maxYards={maxDistanceYards}
          isRequired
          onChangeText={setDistanceText}
          testID="drive-distance-field"
        />
        <YardsField
          label={translate('timedPeriods.control.yardLine')}
          text={yardLineText}
          maxYards={midfieldYards}
          isRequired
          onChangeText={setYardLineText}
          testID="drive-yard-line-field"
        />
      </View>
      <SegmentedTabs
        options={HALVES.map((value) => ({ value, label: translate(`timedPeriods.control.${value}`) }))}
        value={half}
        onChange={setHalf}
        testID="drive-half"
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: spacing.md } });
