import { useState, type ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { ColorPicker } from '../components/ColorPicker';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { Icon } from '../components/Icon';
import { MenuRow } from '../components/MenuRow';
import { NameField } from '../components/NameField';
import { SearchField } from '../components/SearchField';
import { SegmentedTabs } from '../components/SegmentedTabs';
import { SwitchRow } from '../components/SwitchRow';
import { TeamBadge } from '../components/TeamBadge';
import { useDraft } from '../components/useDraft';
import { searchItems } from '../domain/core/textSearch';
import type { TeamSnapshot } from '../domain/match/match';
import type { SideDraft } from '../domain/teams/sideDraft';
import { colors } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

/** A longer list gets a search field, and shows its first matches. */
const MAX_UNSEARCHED_COUNT = 6;
const MAX_SHOWN_COUNT = 50;

export interface SavedSide {
  /** The id of the team or player. */
  id: string;
  side: SideDraft;
  caption: string;
}

interface SideDialogProps {
  side: SideDraft;
  /** The title, and the name when the field is left empty. */
  defaultName: string;
  nameHint?: string;
  savedSides: readonly SavedSide[];
  saveLabel: string;
  onSelect: (side: SideDraft) => void;
  onEnter: (team: TeamSnapshot, shouldSave: boolean) => void;
  onClose: () => void;
}

/** Chooses a saved team or player for one side, or takes a name and colour. */
export function SideDialog({
  side,
  defaultName,
  nameHint,
  savedSides,
  saveLabel,
  onSelect,
  onEnter,
  onClose,
}: SideDialogProps): ReactElement {
  const { translate } = useTranslator();
  const { teamSnapshot } = side;
  const selectedId = side.teamId ?? side.playerId;
  const {
    draft: name,
    setDraft: setName,
    hasChanges: hasTypedName,
  } = useDraft(teamSnapshot.name === defaultName ? '' : teamSnapshot.name);
  const [tab, setTab] = useState(savedSides.length > 0 && (selectedId || name === '') ? 'saved' : 'typed');
  const [colorPrimary, setColorPrimary] = useState(teamSnapshot.colorPrimary);
  const [shouldSave, setShouldSave] = useState(false);
  const [query, setQuery] = useState('');
  const foundSides = searchItems(savedSides, query, (saved) => saved.side.teamSnapshot.name);
  const typedName = name.trim();
  const keepsSavedSide = selectedId !== undefined && typedName === teamSnapshot.name;

  function confirmEntry(): void {
    // A saved team in another colour, as for an away kit, keeps its roster and crest.
    if (keepsSavedSide) return onSelect({ ...side, teamSnapshot: { ...teamSnapshot, colorPrimary } });
    const team = {
      name: typedName || defaultName,
      colorPrimary,
      colorSecondary: teamSnapshot.colorSecondary,
    };
    onEnter(team, shouldSave && typedName !== '');
  }

  const tabs = [
    { value: 'saved', label: translate('setup.side.savedTab') },
    { value: 'typed', label: translate('setup.side.typedTab') },
  ];
  const actions = (
    <DialogActions confirmLabel={translate('common.done')} onConfirm={confirmEntry} onCancel={onClose} />
  );
  return (
    <Dialog
      title={defaultName}
      onClose={onClose}
      hasChanges={hasTypedName}
      actions={tab === 'typed' && actions}
      testID="side-dialog"
    >
      {savedSides.length > 0 && (
        <SegmentedTabs options={tabs} value={tab} onChange={setTab} testID="side-tab" />
      )}
      {tab === 'saved' ? (
        <>
          {savedSides.length > MAX_UNSEARCHED_COUNT && (
            <SearchField
              placeholder={translate('teams.search')}
              value={query}
              onChangeText={setQuery}
              testID="side-search"
            />
          )}
          {foundSides.slice(0, MAX_SHOWN_COUNT).map((saved) => (
            <MenuRow
              key={saved.id}
              title={saved.side.teamSnapshot.name}
              caption={saved.caption}
              leading={<TeamBadge team={saved.side.teamSnapshot} />}
              trailing={saved.id === selectedId && <Icon name="check-circle" color={colors.primary} />}
              onPress={() => onSelect(saved.side)}
              testID={`saved-side-${saved.id}`}
            />
          ))}
          {foundSides.length === 0 && <AppText isCentered>{translate('teams.noResultsMessage')}</AppText>}
          {foundSides.length > MAX_SHOWN_COUNT && (
            <AppText isCentered>{translate('setup.side.searchForMore')}</AppText>
          )}
        </>
      ) : (
        <>
          <NameField
            label={translate('teams.name')}
            placeholder={defaultName}
            hint={nameHint}
            autoFocus={name === ''}
            value={name}
            onChangeText={setName}
            onSubmitEditing={confirmEntry}
            testID="side-name-input"
          />
          <AppText variant="label">{translate('setup.side.color')}</AppText>
          <ColorPicker
            label={translate('setup.side.color')}
            color={colorPrimary}
            onChange={setColorPrimary}
            testID="side-color"
          />
          {typedName !== '' && !keepsSavedSide && (
            <SwitchRow
              title={saveLabel}
              value={shouldSave}
              onChange={setShouldSave}
              testID="save-side-switch"
            />
          )}
        </>
      )}
    </Dialog>
  );
}
