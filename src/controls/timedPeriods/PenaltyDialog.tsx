import type { ReactElement } from 'react';
import { CARD_COLORS } from '../../boards/timedPeriods/cardColors';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { MenuRow } from '../../components/MenuRow';
import { getPenaltyTypeLabel } from '../../domain/engines/timedPeriods/eventLabels';
import { createPenaltyAction } from '../../domain/engines/timedPeriods/penalties';
import type { PenaltyType } from '../../domain/engines/timedPeriods/rules';
import { formatDuration } from '../../translations/formatClock';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { SideProps } from './ScoreButtons';

export function getPenaltyIcon(kind: PenaltyType['kind']): IconName {
  return CARD_COLORS[kind] ? 'cards' : 'whistle';
}

export function PenaltyTile({ kind }: Pick<PenaltyType, 'kind'>): ReactElement {
  return <IconTile icon={getPenaltyIcon(kind)} color={CARD_COLORS[kind]} />;
}

/** Every card and penalty of the match's rules. A press logs it. */
export function PenaltyDialog({
  session,
  sideIndex,
  sideName,
  onClose,
}: SideProps & { onClose: () => void }): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { dispatchAction } = useControlCommands();

  function givePenalty(penaltyType: PenaltyType): void {
    dispatchAction(createPenaltyAction(penaltyType, sideIndex));
    onClose();
  }

  return (
    <Dialog
      title={translate('timedPeriods.control.penaltyTitle', { side: sideName })}
      onClose={onClose}
      testID="penalty-dialog"
    >
      {session.rules.penaltyTypes.map((penaltyType) => (
        <MenuRow
          key={penaltyType.kind}
          leading={<PenaltyTile kind={penaltyType.kind} />}
          title={translateLabel(getPenaltyTypeLabel(penaltyType))}
          trailing={
            <AppText variant="title">
              {penaltyType.durationMs > 0 && formatDuration(penaltyType.durationMs)}
            </AppText>
          }
          onPress={() => givePenalty(penaltyType)}
          testID={`penalty-option-${penaltyType.kind}`}
        />
      ))}
    </Dialog>
  );
}
