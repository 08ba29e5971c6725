import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { toIconName } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { SwitchRow } from '../../../components/SwitchRow';
import type { Tournament } from '../../../domain/competitions/competition';
import { changeSport } from '../../../domain/competitions/createCompetition';
import { getSport } from '../../../domain/sports/catalog';
import { SportDialog } from '../../../modals/competitions/SportDialog';
import { useTranslator } from '../../../translations/TranslatorContext';
import { RulesSection } from '../../setup/RulesSection';
import { DrawFields } from './DrawFields';
import { formStyles } from './formStyles';
import { LeagueFormatFields } from './LeagueFormatFields';
import { ScheduleSection } from './ScheduleSection';
import { ScoringSection } from './ScoringSection';

interface TournamentSectionsProps {
  tournament: Tournament;
  /** The fixtures are fixed from then on. */
  isStarted: boolean;
  onChange: (tournament: Tournament) => void;
}

/** The sport, match rules, format, points and schedule of a league or knockout. */
export function TournamentSections({
  tournament,
  isStarted,
  onChange,
}: TournamentSectionsProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const [isChoosingSport, setIsChoosingSport] = useState(false);
  const sport = getSport(tournament.sportId);
  const knockoutSize =
    tournament.kind === 'league' ? tournament.format.qualifierCount : tournament.participants.length;
  const hasSemiFinals = knockoutSize > 2;
  return (
    <>
      <SectionTitle title={translate('competitions.setup.sport')} />
      <Card style={formStyles.card}>
        <MenuRow
          icon={toIconName(sport.icon)}
          title={translateLabel({ key: sport.nameKey })}
          caption={translate('competitions.setup.sportCaption')}
          onPress={() => setIsChoosingSport(true)}
          testID="competition-sport-button"
        />
        {sport.engine.getPlayerCredit && (
          <SwitchRow
            title={translate('setup.match.credit')}
            value={tournament.playerCreditOn}
            onChange={(playerCreditOn) => onChange({ ...tournament, playerCreditOn })}
            testID="player-credit-switch"
          />
        )}
      </Card>
      <RulesSection
        sport={sport}
        rules={tournament.matchRules}
        onChange={(matchRules) => onChange({ ...tournament, matchRules })}
      />
      {(!isStarted || hasSemiFinals) && (
        <>
          <SectionTitle title={translate('competitions.setup.format')} />
          <Card style={formStyles.card}>
            {!isStarted && tournament.kind === 'league' && (
              <LeagueFormatFields league={tournament} onChange={onChange} />
            )}
            {!isStarted && tournament.kind === 'knockout' && (
              <DrawFields knockout={tournament} onChange={onChange} />
            )}
            {hasSemiFinals && (
              <SwitchRow
                title={translate('competitions.setup.thirdPlace')}
                value={tournament.hasThirdPlaceMatch}
                onChange={(hasThirdPlaceMatch) => onChange({ ...tournament, hasThirdPlaceMatch })}
                testID="third-place-switch"
              />
            )}
          </Card>
        </>
      )}
      {tournament.kind === 'league' && (
        <ScoringSection
          scoring={tournament.scoring}
          onChange={(scoring) => onChange({ ...tournament, scoring })}
        />
      )}
      <ScheduleSection
        schedule={tournament.schedule}
        onChange={(schedule) => onChange({ ...tournament, schedule })}
      />
      {isChoosingSport && (
        <SportDialog
          sportId={sport.id}
          onSelect={(sportId) => {
            if (sportId !== sport.id) onChange(changeSport(tournament, sportId));
            setIsChoosingSport(false);
          }}
          onClose={() => setIsChoosingSport(false)}
        />
      )}
    </>
  );
}
