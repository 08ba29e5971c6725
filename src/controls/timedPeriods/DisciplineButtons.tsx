import { useState, type ReactElement } from 'react';
import { CARD_COLORS } from '../../boards/timedPeriods/cardColors';
import { getPenaltyTypeLabel } from '../../domain/engines/timedPeriods/eventLabels';
import { createPenaltyAction } from '../../domain/engines/timedPeriods/penalties';
import type { PenaltyType, TimedPeriodsRules } from '../../domain/engines/timedPeriods/rules';
import { fontSizes } from '../../theme/tokens';
import { formatDuration } from '../../translations/formatClock';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';
import { getPenaltyIcon, PenaltyDialog } from './PenaltyDialog';
import { MAX_ROW_LENGTH, type SideProps } from './ScoreButtons';
import { SideActionButton } from './SideActionButton';

function isCard({ kind }: PenaltyType): boolean {
  return CARD_COLORS[kind] !== undefined;
}

function PenaltyButton({
  penaltyType,
  sideIndex,
  sideName,
}: Omit<SideProps, 'session'> & { penaltyType: PenaltyType }): ReactElement {
  const { translate } = useTranslator();
  const { kind, durationMs } = penaltyType;
  const showsDuration = !isCard(penaltyType) && durationMs > 0;
  return (
    <ActionButton
      icon={showsDuration ? undefined : getPenaltyIcon(kind)}
      iconColor={CARD_COLORS[kind]}
      label={showsDuration ? formatDuration(durationMs) : undefined}
      fontSize={fontSizes.label}
      caption={translate(`timedPeriods.control.shortName.${kind}`)}
      flex={isCard(penaltyType) ? 1 : 1.35}
      accessibilityLabel={translate('timedPeriods.control.forSide', {
        event: getPenaltyTypeLabel(penaltyType),
        side: sideName,
      })}
      action={createPenaltyAction(penaltyType, sideIndex)}
      testID={`penalty-button-${sideIndex}-${kind}`}
    />
  );
}

/** The penalties that get a button of their own in `slotCount` slots. A dialog takes the last slot if any are left. */
function getInlinePenalties({ penaltyTypes }: TimedPeriodsRules, slotCount: number): PenaltyType[] {
  const namedCount = penaltyTypes.filter((penaltyType) => !isCard(penaltyType)).length;
  const isCrowded = penaltyTypes.length === MAX_ROW_LENGTH && namedCount > 1;
  return penaltyTypes.length <= slotCount && !isCrowded
    ? penaltyTypes
    : penaltyTypes.slice(0, slotCount > 1 ? 1 : 0);
}

/** Cards, penalties, fouls and timeouts: two rows below one scoring button, and one row below several. */
export function DisciplineButtons({ session, sideIndex, sideName }: SideProps): ReactElement {
  const { translate } = useTranslator();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { rules } = session;
  const actionTypes = (
    [
      rules.countsFouls && 'foul',
      rules.penaltyCornerMs > 0 && 'penalty_corner',
      rules.timeoutCount > 0 && 'timeout',
    ] as const
  ).filter((type) => type !== false);
  const hasPenaltyRow = rules.scoreTypes.length === 1;
  const inlinePenalties = getInlinePenalties(
    rules,
    MAX_ROW_LENGTH - (hasPenaltyRow ? 0 : actionTypes.length),
  );

  const penaltyButtons = inlinePenalties.map((penaltyType) => (
    <PenaltyButton
      key={penaltyType.kind}
      penaltyType={penaltyType}
      sideIndex={sideIndex}
      sideName={sideName}
    />
  ));
  if (inlinePenalties.length < rules.penaltyTypes.length) {
    penaltyButtons.push(
      <ControlButton
        key="dialog"
        icon="whistle"
        caption={translate(
          inlinePenalties.length > 0 ? 'timedPeriods.control.otherPenalty' : 'timedPeriods.control.penalties',
        )}
        accessibilityLabel={translate('timedPeriods.control.penaltyTitle', { side: sideName })}
        onPress={() => setIsDialogOpen(true)}
        testID={`penalty-menu-button-${sideIndex}`}
      />,
    );
  }
  const isFull = actionTypes.length + (hasPenaltyRow ? 0 : penaltyButtons.length) >= MAX_ROW_LENGTH;
  const actionButtons = actionTypes.map((type) => (
    <SideActionButton key={type} type={type} sideIndex={sideIndex} sideName={sideName} isCompact={isFull} />
  ));
  const rows = hasPenaltyRow ? [penaltyButtons, actionButtons] : [[...penaltyButtons, ...actionButtons]];

  return (
    <>
      {rows.map(
        (buttons, index) =>
          buttons.length > 0 && (
            <ButtonRow key={index} flex={1}>
              {buttons}
            </ButtonRow>
          ),
      )}
      {isDialogOpen && (
        <PenaltyDialog
          session={session}
          sideIndex={sideIndex}
          sideName={sideName}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
