import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { useActiveSuspensions } from '../../boards/timedPeriods/useSideStatus';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { sharedStyles } from '../../components/sharedStyles';
import { useClockReading } from '../../components/useClockReading';
import { getItem } from '../../domain/core/arrays';
import { createGameCountdown } from '../../domain/core/clock';
import { getPenaltyTypeLabel } from '../../domain/engines/timedPeriods/eventLabels';
import type { Suspension } from '../../domain/engines/timedPeriods/state';
import { getExtensionMs } from '../../domain/engines/timedPeriods/suspensions';
import { getSideNames } from '../../domain/match/match';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { ControlButton } from '../parts/ControlButton';
import { PenaltyTile } from './PenaltyDialog';

interface SuspensionRowProps {
  session: TimedSession;
  sideIndex: number;
  suspension: Suspension;
}

function SuspensionRow({ session, sideIndex, suspension }: SuspensionRowProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const { seq, kind, playerNumber, startPlayedTimeMs, durationMs } = suspension;
  const reading = useClockReading(createGameCountdown(session.clock, startPlayedTimeMs, durationMs));
  const side = getItem(getSideNames(session.match), sideIndex);
  const penaltyName = translateLabel(getPenaltyTypeLabel(suspension));
  return (
    <>
      <View style={sharedStyles.row}>
        <PenaltyTile kind={kind} />
        <View style={sharedStyles.fill}>
          <AppText variant="title" numberOfLines={1}>
            {side}
          </AppText>
          <AppText variant="caption">
            {playerNumber === undefined ? penaltyName : `${penaltyName} · ${playerNumber}`}
          </AppText>
        </View>
        <AppText variant="heading" isLeftToRight>
          {reading}
        </AppText>
      </View>
      <View style={sharedStyles.row}>
        <Button
          variant="secondary"
          label={translate('timedPeriods.control.extendSuspension', {
            duration: { durationMs: getExtensionMs(suspension, session.rules) },
          })}
          onPress={() => dispatchAction({ type: 'suspension_extend', sideIndex, value: seq })}
          style={sharedStyles.fill}
          testID={`extend-suspension-button-${seq}`}
        />
        <Button
          variant="secondary"
          label={translate('timedPeriods.control.endSuspension')}
          accessibilityLabel={translate('timedPeriods.event.suspension_end', { side })}
          onPress={() => dispatchAction({ type: 'suspension_end', sideIndex, value: seq })}
          style={sharedStyles.fill}
          testID={`end-suspension-button-${seq}`}
        />
      </View>
    </>
  );
}

/** Shows how many players are suspended, and opens their list, where a suspension can be extended or ended early. */
export function SuspensionsButton({ session }: { session: TimedSession }): ReactElement {
  const { translate } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const rows = [useActiveSuspensions(session, 0), useActiveSuspensions(session, 1)].flatMap(
    (suspensions, sideIndex) => suspensions.map((suspension) => ({ sideIndex, suspension })),
  );
  const title = translate('timedPeriods.control.suspensions');
  return (
    <>
      <ControlButton
        icon="account-clock-outline"
        caption={String(rows.length)}
        accessibilityLabel={title}
        onPress={() => setIsOpen(true)}
        testID="suspensions-button"
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)} testID="suspensions-dialog">
          {rows.length === 0 && <AppText>{translate('timedPeriods.control.noSuspensions')}</AppText>}
          {rows.map((row) => (
            <SuspensionRow key={row.suspension.seq} session={session} {...row} />
          ))}
        </Dialog>
      )}
    </>
  );
}
