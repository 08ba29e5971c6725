import type { ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { Dialog } from '../../components/Dialog';
import type { IconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { TeamBadge } from '../../components/TeamBadge';
import type { MatchAction } from '../../domain/core/events';
import { getSideNames, type TeamSnapshot } from '../../domain/match/match';
import { validateAction } from '../../domain/match/recordAction';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands, useControlSession } from '../ControlContext';

export interface ActionChoice {
  title: string;
  action: MatchAction;
  /** The row starts with this side's badge, or else with `icon`. */
  team?: TeamSnapshot;
  icon?: IconName;
  testID: string;
}

export interface ActionMenuDialogProps {
  title: string;
  choices: ActionChoice[];
  onClose: () => void;
}

/** Logs the chosen action and closes. A choice that the rules forbid is disabled, with the reason below it. */
export function ActionMenuDialog({ title, choices, onClose }: ActionMenuDialogProps): ReactElement {
  const session = useControlSession();
  const { dispatchAction } = useControlCommands();
  const { time } = useAdapters();
  const { translateLabel } = useTranslator();

  function chooseAction(action: MatchAction): void {
    onClose();
    dispatchAction(action);
  }

  return (
    <Dialog title={title} onClose={onClose} testID="action-menu-dialog">
      {choices.map(({ action, team, ...rowProps }) => {
        const rejection = validateAction(session, action, time.getNowMs());
        return (
          <MenuRow
            {...rowProps}
            key={rowProps.testID}
            leading={team && <TeamBadge team={team} />}
            caption={rejection ? translateLabel(rejection, getSideNames(session.match)) : undefined}
            isDisabled={rejection !== null}
            onPress={() => chooseAction(action)}
          />
        );
      })}
    </Dialog>
  );
}
