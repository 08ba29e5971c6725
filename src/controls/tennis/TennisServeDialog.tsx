import { useState, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import { getPlayerLabel } from '../../domain/engines/sets/playerLabel';
import type { TennisRules } from '../../domain/engines/tennis/rules';
import { assignServe, createServeAction, getServe } from '../../domain/engines/tennis/serve';
import type { TennisState } from '../../domain/engines/tennis/state';
import { getSideNames } from '../../domain/match/match';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ServeDialog, type ServeChoice } from '../sets/ServeDialog';

/** Sets the pair and the partner who serve the next point. */
export function TennisServeDialog({
  session,
  onClose,
}: PanelProps<TennisRules, TennisState> & { onClose: () => void }): ReactElement {
  const { state, rules } = session;
  const { translateLabel } = useTranslator();
  const [serve, setServe] = useState(() => getServe(state, rules));
  const sideNames = getSideNames(session.match);
  const sideName = getItem(sideNames, serve.sideIndex);
  const choices: ServeChoice[] = [
    {
      id: 'side',
      titleKey: 'rallySets.serveDialog.side',
      options: sideNames,
      selectedIndex: serve.sideIndex,
      onSelect: (sideIndex) => setServe(getServe(assignServe(state, sideIndex, undefined, rules), rules)),
    },
    {
      id: 'server',
      titleKey: 'rallySets.serveDialog.server',
      options: [0, 1].map((playerIndex) => translateLabel(getPlayerLabel('tennis', sideName, playerIndex))),
      selectedIndex: serve.playerIndex,
      onSelect: (playerIndex) => setServe({ ...serve, playerIndex }),
    },
  ];
  return (
    <ServeDialog
      choices={choices}
      action={createServeAction(serve.sideIndex, serve.playerIndex)}
      onClose={onClose}
    />
  );
}
