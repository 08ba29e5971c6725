import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../components/AdaptersContext';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { replaceItem } from '../../domain/core/arrays';
import type { TeamSnapshot } from '../../domain/match/match';
import type { SideSetup } from '../../domain/sports/sportDef';
import { getRoster, groupPlayersByTeam } from '../../domain/teams/roster';
import { createPlayerSide, createTeamSide, type SideDraft } from '../../domain/teams/sideDraft';
import type { NameEntry } from '../../fileFormats/nameList';
import { SideCard } from '../../listItems/SideCard';
import { NameListDialog } from '../../modals/NameListDialog';
import { SideDialog, type SavedSide } from '../../modals/SideDialog';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import {
  createDefaultSide,
  getDefaultSideName,
  resizeChoices,
  resolveSides,
  swapChoices,
  type SideChoice,
} from './defaultSides';

/** A sport with more sides than this also takes a pasted list. */
const MAX_TYPED_SIDE_COUNT = 4;

interface SidesSectionProps {
  setup: SideSetup;
  choices: readonly SideChoice[];
  hasPairs?: boolean;
  onChange: (choices: SideChoice[]) => void;
}

export function SidesSection({ setup, choices, hasPairs, onChange }: SidesSectionProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { createId, time } = useAdapters();
  const teamsStore = useStores().teams;
  const teams = useAppStore('teams', (state) => state.teams);
  const players = useAppStore('teams', (state) => state.players);
  const rosters = useMemo(() => groupPlayersByTeam(players), [players]);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const sides = resolveSides(setup, choices, translator);
  const editedSide = editedIndex === null ? undefined : sides[editedIndex];
  const chosenSides = choices.filter((choice) => choice !== null);

  function describeRoster(teamId: string): string {
    const count = rosters.get(teamId)?.length ?? 0;
    return count === 0 ? translate('teams.noRoster') : translate('teams.playerCount', { count });
  }

  function describeSide({ teamId, teamSnapshot }: SideDraft, sideIndex: number): string {
    const position = getDefaultSideName(setup, sideIndex, translator);
    if (teamId !== undefined) return `${position} · ${describeRoster(teamId)}`;
    return teamSnapshot.name === position ? translate('setup.side.changeHint') : position;
  }

  /** The saved teams and individual players that are not on another side, those of the sport's kind first. */
  function listSavedSides(sideIndex: number): SavedSide[] {
    const { teamSnapshot } = createDefaultSide(setup, sideIndex, translator);
    const teamSides = teams.map((team) => ({
      id: team.id,
      side: createTeamSide(team),
      caption: describeRoster(team.id),
    }));
    const playerSides = getRoster(players, undefined).map((player) => ({
      id: player.id,
      side: createPlayerSide(player, teamSnapshot),
      caption: translate('teams.individuals.caption'),
    }));
    const usedIds = sides
      .filter((_, index) => index !== sideIndex)
      .map((side) => side.teamId ?? side.playerId);
    const savedSides =
      setup.kind === 'team' ? [...teamSides, ...playerSides] : [...playerSides, ...teamSides];
    return savedSides.filter(({ id }) => !usedIds.includes(id));
  }

  function saveSide(teamSnapshot: TeamSnapshot): SideDraft {
    const id = createId();
    if (setup.kind !== 'team') {
      teamsStore.getState().savePlayers([{ id, name: teamSnapshot.name }]);
      return { playerId: id, teamSnapshot };
    }
    teamsStore
      .getState()
      .saveTeam({ ...teamSnapshot, id, createdAt: time.getNowMs(), updatedAt: time.getNowMs() });
    return { teamId: id, teamSnapshot };
  }

  function chooseSide(sideIndex: number, side: SideDraft): void {
    onChange(replaceItem(choices, sideIndex, side));
    setEditedIndex(null);
  }

  /** The pasted names take the place of the sides that still have their defaults. */
  function addNames(entries: NameEntry[]): void {
    const namedSides = entries.map(({ name }, index) => {
      const { teamSnapshot } = createDefaultSide(setup, chosenSides.length + index, translator);
      return { teamSnapshot: { ...teamSnapshot, name } };
    });
    onChange(resizeChoices([...chosenSides, ...namedSides], setup.minCount));
    setIsPasting(false);
  }

  const canSwap = choices.length === 2 && chosenSides.length > 0;
  const swapButton = (
    <Button
      variant="text"
      icon="swap-vertical"
      label={translate('setup.match.swap')}
      onPress={() => onChange(swapChoices(setup, choices, translator))}
      style={styles.swapButton}
      testID="swap-sides-button"
    />
  );
  return (
    <>
      <SectionTitle title={translate(`setup.match.sides.${setup.kind}`)} action={canSwap && swapButton} />
      {sides.map((side, sideIndex) => (
        <SideCard
          key={sideIndex}
          team={side.teamSnapshot}
          caption={describeSide(side, sideIndex)}
          onPress={() => setEditedIndex(sideIndex)}
          onRemove={
            sides.length > setup.minCount
              ? () => onChange(choices.filter((_, index) => index !== sideIndex))
              : undefined
          }
          testID={`side-${sideIndex}`}
        />
      ))}
      {sides.length < setup.maxCount && (
        <View style={sharedStyles.row}>
          <Button
            variant="secondary"
            icon="plus"
            label={translate('teams.add')}
            onPress={() => onChange([...choices, null])}
            style={sharedStyles.fill}
            testID="add-side-button"
          />
          {setup.maxCount > MAX_TYPED_SIDE_COUNT && (
            <Button
              variant="secondary"
              icon="content-paste"
              label={translate('teams.nameList.open')}
              onPress={() => setIsPasting(true)}
              style={sharedStyles.fill}
              testID="paste-sides-button"
            />
          )}
        </View>
      )}
      {editedIndex !== null && editedSide && (
        <SideDialog
          defaultName={getDefaultSideName(setup, editedIndex, translator)}
          nameHint={hasPairs ? translate('setup.side.pairHint') : undefined}
          side={editedSide}
          savedSides={listSavedSides(editedIndex)}
          saveLabel={translate(setup.kind === 'team' ? 'setup.side.saveTeam' : 'setup.side.savePlayer')}
          onSelect={(side) => chooseSide(editedIndex, side)}
          onEnter={(teamSnapshot, shouldSave) =>
            chooseSide(editedIndex, shouldSave ? saveSide(teamSnapshot) : { teamSnapshot })
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
      {isPasting && (
        <NameListDialog
          title={translate('teams.nameList.open')}
          digitsBelongToName
          maxEntryCount={setup.maxCount - chosenSides.length}
          onConfirm={addNames}
          onClose={() => setIsPasting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ swapButton: { marginVertical: -spacing.sm - 2 } });
