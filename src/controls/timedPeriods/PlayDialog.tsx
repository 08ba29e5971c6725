import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { sharedStyles } from '../../components/sharedStyles';
import { parseWholeNumber } from '../../translations/parseNumbers';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { NumberGrid } from './NumberGrid';
import { YardsField } from './YardsField';

const PLAY_KINDS = {
  gain: { sign: 1, isPenalty: false },
  loss: { sign: -1, isPenalty: false },
  offencePenalty: { sign: -1, isPenalty: true },
  defencePenalty: { sign: 1, isPenalty: true },
};

type PlayKind = keyof typeof PLAY_KINDS;

/** Logs the yards of a play or a penalty: with one press up to 15, and typed beyond that. */
export function PlayDialog({
  session,
  onClose,
}: {
  session: TimedSession;
  onClose: () => void;
}): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const [kind, setKind] = useState<PlayKind>('gain');
  const [yardsText, setYardsText] = useState('');
  const maxYards = session.rules.fieldLengthYards - 2;
  const typedYards = parseWholeNumber(yardsText, 1, maxYards);

  function recordPlay(yards: number | null): void {
    const { sign, isPenalty } = PLAY_KINDS[kind];
    if (yards !== null && dispatchAction({ type: 'play', value: sign * yards, detail: { isPenalty } }))
      onClose();
  }

  return (
    <Dialog
      title={translate('timedPeriods.control.playTitle')}
      onClose={onClose}
      hasChanges={yardsText !== ''}
      actions={
        yardsText !== '' && (
          <DialogActions
            confirmLabel={translate('timedPeriods.control.record')}
            isConfirmDisabled={typedYards === null}
            onConfirm={() => recordPlay(typedYards)}
            onCancel={onClose}
          />
        )
      }
      testID="play-dialog"
    >
      <SegmentedTabs
        options={(Object.keys(PLAY_KINDS) as PlayKind[]).map((value) => ({
          value,
          label: translate(`timedPeriods.control.playKind.${value}`),
        }))}
        value={kind}
        onChange={setKind}
        testID="play-kind"
      />
      <NumberGrid onSelect={recordPlay} testID="play-yards" />
      <View style={sharedStyles.row}>
        <YardsField
          label={translate('timedPeriods.control.otherYards')}
          text={yardsText}
          maxYards={maxYards}
          isRequired={false}
          onChangeText={setYardsText}
          testID="play-yards-field"
        />
      </View>
    </Dialog>
  );
}
