import { useState, type ReactElement } from 'react';
import { createRange, getItem } from '../../domain/core/arrays';
import { getOpponentIndex } from '../../domain/core/sides';
import {
  applyServeChange,
  canChooseCourt,
  createServeAction,
  type ServeChange,
} from '../../domain/engines/rallySets/changeServe';
import { hasFixedReceiver, hasTwoServers, type RallyRules } from '../../domain/engines/rallySets/rules';
import { COURTS } from '../../domain/engines/rallySets/serve';
import type { RallyState } from '../../domain/engines/rallySets/state';
import { getPlayerLabel } from '../../domain/engines/sets/playerLabel';
import { getSideNames } from '../../domain/match/match';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ServeDialog, type ServeChoice } from '../sets/ServeDialog';

/** Sets the serving side, and whichever of server, receiver, court and server number the rules track. */
export function RallyServeDialog({
  session,
  onClose,
}: PanelProps<RallyRules, RallyState> & { onClose: () => void }): ReactElement {
  const { state, rules } = session;
  const { translate, translateLabel } = useTranslator();
  const [sideIndex, setSideIndex] = useState(state.serve.sideIndex);
  const [change, setChange] = useState<ServeChange>({});
  const { serve } = applyServeChange(state, sideIndex, change, rules);
  const sideNames = getSideNames(session.match);
  const isPair = rules.playerCount === 2;

  const listPlayers = (playerSideIndex: number): Pick<ServeChoice, 'options' | 'selectedIndex'> => ({
    options: createRange(rules.playerCount).map((playerIndex) =>
      isPair
        ? translateLabel(getPlayerLabel('rallySets', getItem(sideNames, playerSideIndex), playerIndex))
        : String(playerIndex + 1),
    ),
    selectedIndex: getItem(serve.playerIndexes, playerSideIndex),
  });

  const choices: ServeChoice[] = [
    {
      id: 'side',
      titleKey: 'rallySets.serveDialog.side',
      options: sideNames,
      selectedIndex: sideIndex,
      onSelect(index) {
        setSideIndex(index);
        setChange({});
      },
    },
    {
      id: 'server',
      titleKey: isPair ? 'rallySets.serveDialog.server' : 'rallySets.serveDialog.rotation',
      ...listPlayers(sideIndex),
      onSelect: (serverPlayerIndex) => setChange({ ...change, serverPlayerIndex }),
    },
  ];
  if (hasFixedReceiver(rules)) {
    choices.push({
      id: 'receiver',
      titleKey: 'rallySets.serveDialog.receiver',
      ...listPlayers(getOpponentIndex(sideIndex)),
      onSelect: (receiverPlayerIndex) => setChange({ ...change, receiverPlayerIndex }),
    });
  }
  if (canChooseCourt(rules)) {
    choices.push({
      id: 'court',
      titleKey: 'rallySets.rule.serviceCourt',
      options: COURTS.map((court) => translate(`rallySets.court.${court}`)),
      selectedIndex: COURTS.indexOf(serve.court),
      onSelect: (index) => setChange({ ...change, court: getItem(COURTS, index) }),
    });
  }
  if (hasTwoServers(rules)) {
    choices.push({
      id: 'number',
      titleKey: 'rallySets.form.serverNumber',
      options: ['1', '2'],
      selectedIndex: serve.serverNumber - 1,
      onSelect: (index) => setChange({ ...change, serverNumber: index + 1 }),
    });
  }
  return <ServeDialog choices={choices} action={createServeAction(sideIndex, change)} onClose={onClose} />;
}
