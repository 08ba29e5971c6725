import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { getItem } from '../../domain/core/arrays';
import type { RaceRules } from '../../domain/engines/race/raceRules';
import { WITHDRAWALS, type RaceState, type Withdrawal } from '../../domain/engines/race/raceState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionMenuDialog, type ActionChoice } from '../parts/ActionMenuDialog';

const WITHDRAWAL_ICONS: Record<Withdrawal, IconName> = {
  didNotFinish: 'flag-off-outline',
  disqualified: 'cancel',
  didNotStart: 'account-off-outline',
};

interface EntrantDialogProps extends PanelProps<RaceRules, RaceState> {
  sideIndex: number;
  onClose: () => void;
}

/** An entrant's intermediate split, and the ways of leaving the race. */
export function EntrantDialog({ session, sideIndex, onClose }: EntrantDialogProps): ReactElement {
  const { translate } = useTranslator();
  const choices: ActionChoice[] = [
    {
      title: translate('race.action.split'),
      action: { type: 'split', sideIndex },
      icon: 'timer-marker-outline',
      testID: 'split-button',
    },
    ...WITHDRAWALS.map((reason) => ({
      title: translate(`race.action.${reason}`),
      action: { type: 'withdrawal', sideIndex, detail: { reason } },
      icon: WITHDRAWAL_ICONS[reason],
      testID: `withdrawal-button-${reason}`,
    })),
  ];
  return (
    <ActionMenuDialog
      title={getItem(session.match.sides, sideIndex).teamSnapshot.name}
      choices={choices}
      onClose={onClose}
    />
  );
}
