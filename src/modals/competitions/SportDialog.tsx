import { useState, type ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { Icon, toIconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { getFixtureSports } from '../../domain/competitions/createCompetition';
import type { SportId } from '../../domain/core/boardIds';
import { colors } from '../../theme/tokens';
import { searchBoards } from '../../translations/boardSearch';
import { useTranslator } from '../../translations/TranslatorContext';

interface SportDialogProps {
  sportId: SportId;
  onSelect: (sportId: SportId) => void;
  onClose: () => void;
}

/** Chooses the sport of a league or knockout. */
export function SportDialog({ sportId, onSelect, onClose }: SportDialogProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const [query, setQuery] = useState('');
  const foundBoards = searchBoards(query);
  const sports = getFixtureSports().filter((sport) => foundBoards.includes(sport));
  return (
    <Dialog title={translate('competitions.setup.sport')} onClose={onClose} testID="sport-dialog">
      <SearchField
        placeholder={translate('competitions.setup.search')}
        value={query}
        onChangeText={setQuery}
      />
      {sports.length === 0 && <NoResults />}
      {sports.map((sport) => (
        <MenuRow
          key={sport.id}
          icon={toIconName(sport.icon)}
          title={translateLabel({ key: sport.nameKey })}
          trailing={sport.id === sportId && <Icon name="check" color={colors.primary} />}
          onPress={() => onSelect(sport.id)}
          testID={`competition-sport-${sport.id}`}
        />
      ))}
    </Dialog>
  );
}
