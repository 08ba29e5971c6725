import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { LineUpPlayer, MatchSide } from '../../domain/match/match';
import { getCreditedLines } from '../../domain/match/playerCredit';
import type { MatchSession } from '../../domain/match/session';
import { listSidePlayers, mergePlayers } from '../../domain/teams/lineUp';
import { LineUpDialog } from '../../modals/LineUpDialog';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';

/** Changes who played for `side`. Renders nothing for an imported match, or a side without players to tick. */
export function LineUpButton({
  session,
  side,
}: {
  session: MatchSession;
  side: MatchSide;
}): ReactElement | null {
  const { translate } = useTranslator();
  const { matches } = useStores();
  const savedPlayers = useAppStore('teams', (state) => state.players);
  /** Fixed while the dialog is open, so that a deleted player who is unticked can be ticked again. */
  const [shownPlayers, setShownPlayers] = useState<LineUpPlayer[] | null>(null);
  const { match } = session;
  const isOnSide = ({ sideIndex }: LineUpPlayer): boolean => sideIndex === side.sideIndex;
  const lineUp = match.lineUp?.filter(isOnSide) ?? [];
  const players = shownPlayers ?? mergePlayers(listSidePlayers(side, savedPlayers), lineUp);
  if (match.source !== 'local' || players.length === 0) return null;

  const creditedLines = getCreditedLines(session).filter(isOnSide);
  const teamName = side.teamSnapshot.name;
  return (
    <>
      <Button
        variant="text"
        label={translate('teams.lineUp.button')}
        accessibilityLabel={translate('teams.lineUp.buttonLabel', { team: teamName })}
        onPress={() => setShownPlayers(mergePlayers(players, creditedLines))}
        testID={`line-up-${side.sideIndex}`}
      />
      {shownPlayers && (
        <LineUpDialog
          teamName={teamName}
          players={shownPlayers}
          playingIds={lineUp.map(({ playerId }) => playerId)}
          creditedIds={creditedLines.map(({ playerId }) => playerId)}
          onToggle={(player) => matches.getState().toggleLineUpPlayer(match.id, player)}
          onClose={() => setShownPlayers(null)}
        />
      )}
    </>
  );
}
