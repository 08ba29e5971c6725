import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { SwitchRow } from '../../components/SwitchRow';
import { useDraft } from '../../components/useDraft';
import { replaceItem } from '../../domain/core/arrays';
import type { Match } from '../../domain/match/match';
import type { SportDef } from '../../domain/sports/sportDef';
import { areRulesEqual } from '../../domain/sports/sportRules';
import { refreshSide } from '../../domain/teams/sideDraft';
import { ThemePicker } from '../../listItems/ThemePicker';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import type { AppNavigation } from '../navigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { LineUpRows } from './LineUpRows';
import { RulesSection } from './RulesSection';
import { resizeChoices, resolveSides, type SideChoice } from './defaultSides';
import { SidesSection } from './SidesSection';

interface MatchSetupFormProps {
  sport: SportDef;
  /** An earlier match whose sides, rules and options the form starts with. */
  template: Match | null;
}

/** Every field has a default, so Start always works. */
export function MatchSetupForm({ sport, template }: MatchSetupFormProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const stores = useStores();
  const settings = useAppStore('settings', (state) => state.settings);
  const {
    draft: choices,
    setDraft: setChoices,
    hasChanges: haveSidesChanged,
  } = useDraft<SideChoice[]>(() => {
    const { teams, players } = stores.teams.getState();
    return (
      template?.sides.map((side) => refreshSide(side, teams, players)) ??
      resizeChoices([], sport.sides.defaultCount)
    );
  });
  const initialRules = template?.rulesSnapshot ?? sport.defaultRules;
  const [rules, setRules] = useState(initialRules);
  const [themeId, setThemeId] = useState(template?.themeId ?? settings.defaultThemeId);
  const [playerCreditOn, setPlayerCreditOn] = useState(template?.playerCreditOn ?? false);
  const [absentIds, setAbsentIds] = useState<string[]>([]);
  const { discardDialog, closeScreen } = useDiscardGuard(
    haveSidesChanged || absentIds.length > 0 || !areRulesEqual(sport, rules, initialRules),
  );
  const sides = resolveSides(sport.sides, choices, translator).map((side, sideIndex) => ({
    ...side,
    sideIndex,
  }));

  function startMatch(): void {
    const matchId = stores.matches
      .getState()
      .startMatch({ sportId: sport.id, rules, sides, themeId, playerCreditOn }, absentIds);
    const homeKey = navigation.getState().routes[0]?.key;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Home', key: homeKey },
        { name: 'Control', params: { matchId } },
      ],
    });
  }

  const presetSetsSideCount = sport.presets.some(({ sideCount }) => sideCount !== undefined);
  const sidesSection = sport.sides.maxCount > 0 && (
    <SidesSection
      setup={sport.sides}
      choices={choices}
      hasPairs={sport.engine.hasPairs?.(rules)}
      onChange={setChoices}
    />
  );
  const startButton = (
    <Button
      icon="play"
      label={translate('setup.match.start')}
      onPress={() => closeScreen(startMatch)}
      style={sharedStyles.fill}
      testID="start-match-button"
    />
  );
  return (
    <Screen title={translateLabel({ key: sport.nameKey })} footer={startButton} testID="match-setup-screen">
      {!presetSetsSideCount && sidesSection}
      <RulesSection
        sport={sport}
        rules={rules}
        isForOneMatch
        onChange={(newRules, sideCount) => {
          setRules(newRules);
          if (sideCount !== undefined) setChoices(resizeChoices(choices, sideCount));
        }}
      />
      {presetSetsSideCount && sidesSection}
      {sport.engine.getPlayerCredit && (
        <Card>
          <SwitchRow
            title={translate('setup.match.credit')}
            caption={translate(
              sport.sides.kind === 'team'
                ? 'setup.match.creditCaption'
                : 'setup.match.individualCreditCaption',
            )}
            value={playerCreditOn}
            onChange={setPlayerCreditOn}
            testID="player-credit-switch"
          />
          {playerCreditOn && (
            <LineUpRows
              sport={sport}
              sides={sides}
              absentIds={absentIds}
              onAbsentIdsChange={setAbsentIds}
              onSideChange={(sideIndex, choice) => setChoices(replaceItem(choices, sideIndex, choice))}
            />
          )}
        </Card>
      )}
      <SectionTitle title={translate('setup.match.theme')} />
      <ThemePicker themeId={themeId} isSevenSegment={settings.sevenSegment} onChange={setThemeId} />
      {discardDialog}
    </Screen>
  );
}
