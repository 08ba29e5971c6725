import { Fragment, useState, type ReactElement } from 'react';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { TeamBadge } from '../../components/TeamBadge';
import type { LineUpPlayer, MatchSide } from '../../domain/match/match';
import type { SportDef } from '../../domain/sports/sportDef';
import { createLineUp, isTeamSide, listSidePlayers } from '../../domain/teams/lineUp';
import { LineUpDialog } from '../../modals/LineUpDialog';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import { getDefaultSideName, type SideChoice } from './defaultSides';
import { useSideTeamEditor } from './useSideTeamEditor';

interface LineUpRowsProps {
  sport: SportDef;
  sides: readonly MatchSide[];
  absentIds: readonly string[];
  onAbsentIdsChange: (absentIds: string[]) => void;
  onSideChange: (sideIndex: number, choice: SideChoice) => void;
}

/** A row for each team, which opens its line-up, or the Team Editor while it has no players. */
export function LineUpRows({
  sport,
  sides,
  absentIds,
  onAbsentIdsChange,
  onSideChange,
}: LineUpRowsProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const players = useAppStore('teams', (state) => state.players);
  const openTeamEditor = useSideTeamEditor(onSideChange);
  const [openSide, setOpenSide] = useState<MatchSide | null>(null);

  function editTeam(side: MatchSide): void {
    const { sideIndex, teamSnapshot } = side;
    const hasDefaultName = teamSnapshot.name === getDefaultSideName(sport.sides, sideIndex, translator);
    setOpenSide(null);
    openTeamEditor(
      sideIndex,
      hasDefaultName ? { ...side, teamSnapshot: { ...teamSnapshot, name: '' } } : side,
    );
  }

  function togglePlayer({ playerId }: LineUpPlayer): void {
    onAbsentIdsChange(
      absentIds.includes(playerId) ? absentIds.filter((id) => id !== playerId) : [...absentIds, playerId],
    );
  }

  function renderRow(side: MatchSide): ReactElement {
    const total = listSidePlayers(side, players).length;
    const playing = createLineUp([side], players, absentIds).length;
    return (
      <Fragment key={side.sideIndex}>
        <Divider />
        <MenuRow
          title={side.teamSnapshot.name}
          caption={
            total === 0
              ? translate('teams.lineUp.addPlayers')
              : translate('teams.lineUp.count', { playing, total })
          }
          leading={<TeamBadge team={side.teamSnapshot} />}
          onPress={() => (total === 0 ? editTeam(side) : setOpenSide(side))}
          testID={`line-up-${side.sideIndex}`}
        />
      </Fragment>
    );
  }

  return (
    <>
      {sides.filter((side) => isTeamSide(sport, side)).map(renderRow)}
      {openSide && (
        <LineUpDialog
          teamName={openSide.teamSnapshot.name}
          players={listSidePlayers(openSide, players)}
          playingIds={createLineUp([openSide], players, absentIds).map(({ playerId }) => playerId)}
          onToggle={togglePlayer}
          onEditRoster={() => editTeam(openSide)}
          onClose={() => setOpenSide(null)}
        />
      )}
    </>
  );
}
