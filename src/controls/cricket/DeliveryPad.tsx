import { useState, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import { getDeliveryLabel } from '../../domain/engines/cricket/cricketLabels';
import type { CricketRules } from '../../domain/engines/cricket/cricketRules';
import { getCurrentInnings, type CricketState } from '../../domain/engines/cricket/cricketState';
import {
  BYE_KINDS,
  CALLS,
  createDeliveryAction,
  DISMISSALS,
  formatDelivery,
  isBowlerDismissal,
  type ByeKind,
  type Call,
} from '../../domain/engines/cricket/delivery';
import { getSideNames } from '../../domain/match/match';
import { fontSizes, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';
import { PadMenu, type PadMenuItem } from '../parts/PadMenu';
import { TurnPad } from '../parts/TurnPad';
import { toggleByeKind, toggleCall, type DeliveryDraft } from './deliveryDraft';

const RARE_RUN_COUNTS = [5, 7, 8, 9];
const MAIN_FONT_SIZE = 44;

export function DeliveryPad({ session }: PanelProps<CricketRules, CricketState>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const [draft, setDraft] = useState<DeliveryDraft>({});
  const [menu, setMenu] = useState<'wicket' | 'moreRuns' | null>(null);
  const { sideIndex, isFreeHit } = getCurrentInnings(session.state);
  const side = getItem(getSideNames(session.match), sideIndex);
  const hasSelection = Boolean(draft.call ?? draft.byeKind ?? draft.dismissal);

  function clearSelection(): void {
    setDraft({});
    setMenu(null);
  }

  function createRunsItem(runs: number): Extract<PadMenuItem, { action: unknown }> {
    const delivery = { ...draft, runs };
    return {
      label: translateLabel(getDeliveryLabel(delivery)),
      action: createDeliveryAction(sideIndex, delivery, session.rules),
      testID: `score-button-${sideIndex}-${runs}`,
    };
  }

  function listWicketItems(): PadMenuItem[] {
    const dismissalItems = DISMISSALS.map((dismissal): PadMenuItem => {
      const item = {
        label: translate(`cricket.dismissal.${dismissal}`),
        testID: `dismissal-button-${dismissal}`,
      };
      if (isBowlerDismissal(dismissal)) {
        return {
          ...item,
          action: createDeliveryAction(sideIndex, { runs: 0, call: draft.call, dismissal }, session.rules),
        };
      }
      return {
        ...item,
        onPress() {
          setDraft({ ...draft, dismissal });
          setMenu(null);
        },
      };
    });
    return [
      ...dismissalItems,
      {
        label: translate('cricket.event.retiredOut'),
        action: { type: 'retired_out', sideIndex },
        testID: 'retired-out-button',
      },
      {
        label: translate('cricket.event.retiredNotOut'),
        action: { type: 'retired_not_out', sideIndex },
        testID: 'retired-not-out-button',
      },
    ];
  }

  function renderRuns(runs: number, fontSize?: number): ReactElement {
    const { label, ...item } = createRunsItem(runs);
    return (
      <ActionButton
        key={runs}
        {...item}
        variant="scoring"
        label={String(runs)}
        fontSize={fontSize}
        caption={
          hasSelection && !(draft.byeKind && runs === 0) ? formatDelivery({ ...draft, runs }) : undefined
        }
        accessibilityLabel={translate('cricket.control.deliveryFor', { delivery: label, side })}
        onLogged={clearSelection}
      />
    );
  }

  function renderExtra(extra: Call | ByeKind, toggledDraft: DeliveryDraft): ReactElement {
    const label = translate(`cricket.control.${extra}`);
    return (
      <ControlButton
        key={extra}
        label={label}
        accessibilityLabel={label}
        isSelected={draft.call === extra || draft.byeKind === extra}
        onPress={() => setDraft(toggledDraft)}
        testID={`extra-button-${extra}`}
      />
    );
  }

  function getStatus(): string {
    if (menu === 'wicket') return translate('cricket.control.howOut');
    if (hasSelection || menu) return translate('cricket.control.tapRuns');
    return translate(isFreeHit ? 'cricket.board.freeHit' : 'cricket.control.batting');
  }

  if (menu) {
    const isWicket = menu === 'wicket';
    return (
      <TurnPad sideIndex={sideIndex} icon="cricket" status={getStatus()}>
        <PadMenu
          items={isWicket ? listWicketItems() : RARE_RUN_COUNTS.map(createRunsItem)}
          columnCount={isWicket ? 3 : 2}
          onClose={clearSelection}
        />
      </TurnPad>
    );
  }

  const wicketLabel = translate(
    draft.dismissal ? `cricket.dismissal.${draft.dismissal}` : 'cricket.control.wicket',
  );
  return (
    <TurnPad sideIndex={sideIndex} icon="cricket" status={getStatus()}>
      <ButtonRow flex={1.7} minHeight={sizes.scoringTarget} isLeftToRight>
        {[0, 1].map((runs) => renderRuns(runs, hasSelection ? undefined : MAIN_FONT_SIZE))}
      </ButtonRow>
      <ButtonRow flex={1.2} minHeight={sizes.scoringTarget} isLeftToRight>
        {[2, 3, 4, 6].map((runs) => renderRuns(runs))}
      </ButtonRow>
      <ButtonRow flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
        <ControlButton
          variant="scoring"
          label={wicketLabel}
          accessibilityLabel={wicketLabel}
          fontSize={fontSizes.display}
          flex={3.2}
          isSelected={draft.dismissal !== undefined}
          onPress={() => (draft.dismissal ? setDraft({ ...draft, dismissal: undefined }) : setMenu('wicket'))}
          testID="wicket-button"
        />
        <ControlButton
          label={translate('cricket.control.moreRuns')}
          accessibilityLabel={translate('cricket.control.moreRuns')}
          onPress={() => setMenu('moreRuns')}
          testID="more-runs-button"
        />
      </ButtonRow>
      <ButtonRow flex={0.7}>
        {CALLS.map((call) => renderExtra(call, toggleCall(draft, call)))}
        {BYE_KINDS.map((byeKind) => renderExtra(byeKind, toggleByeKind(draft, byeKind)))}
      </ButtonRow>
    </TurnPad>
  );
}
