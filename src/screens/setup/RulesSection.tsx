import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useIsFontLarge } from '../../components/fontScale';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { useStableCallback } from '../../components/useStableCallback';
import type { Rules } from '../../domain/engines/ruleFields';
import type { SportDef } from '../../domain/sports/sportDef';
import { areRulesEqual } from '../../domain/sports/sportRules';
import { spacing } from '../../theme/tokens';
import { formatRulesSummary } from '../../translations/ruleRows';
import { useTranslator } from '../../translations/TranslatorContext';
import type { AppNavigation } from '../navigation';
import { usePresetOptions, type PresetOption } from './usePresetOptions';

/** What the Rules Editor sets as the `editedRules` parameter of the route that opened it. */
export interface EditedRules {
  rules: Rules;
  presetId?: string;
}

interface RulesSectionProps {
  sport: SportDef;
  rules: Rules;
  /** `sideCount` is that of a built-in preset which names one. */
  onChange: (rules: Rules, sideCount?: number) => void;
  /** Words the editor's button as "This match only". */
  isForOneMatch?: boolean;
}

/** A sport's presets, a summary of `rules` and the way to the Rules Editor. It works on any screen. */
export function RulesSection({
  sport,
  rules,
  onChange,
  isForOneMatch = false,
}: RulesSectionProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const route = useRoute();
  const translator = useTranslator();
  const { translate } = translator;
  const { builtInPresets, savedPresets } = usePresetOptions(sport);
  const { editedRules } = (route.params ?? {}) as { editedRules?: EditedRules };
  const [chosenPresetId, setChosenPresetId] = useState<string>();
  const isFontLarge = useIsFontLarge();
  const presets: PresetOption[] = [...builtInPresets, ...savedPresets];
  const matchingPresets = presets.filter((preset) => areRulesEqual(sport, preset.rules, rules));
  const selectedPreset = matchingPresets.find(({ id }) => id === chosenPresetId) ?? matchingPresets[0];

  const chooseRules = useStableCallback((newRules: Rules, presetId?: string, sideCount?: number) => {
    setChosenPresetId(presetId);
    onChange(newRules, sideCount);
  });
  useEffect(() => {
    if (editedRules) chooseRules(editedRules.rules, editedRules.presetId);
  }, [editedRules, chooseRules]);

  function openEditor(): void {
    navigation.navigate('RulesEditor', {
      sportId: sport.id,
      rules,
      presetId: selectedPreset?.id,
      callerRouteKey: route.key,
      isForOneMatch,
    });
  }

  return (
    <>
      <SectionTitle title={translate('setup.rules.title')} />
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={translate('setup.rules.title')} style={sharedStyles.wrappingRow}>
          {presets.map((preset) => (
            <Chip
              key={preset.id}
              label={preset.name}
              isSelected={preset === selectedPreset}
              onPress={() => chooseRules(preset.rules, preset.id, preset.sideCount)}
              testID={`preset-${preset.id}`}
            />
          ))}
          {!selectedPreset && (
            <Chip
              label={translate('setup.rules.custom')}
              icon="pencil"
              isSelected
              onPress={openEditor}
              testID="custom-rules-chip"
            />
          )}
        </View>
        <View style={isFontLarge ? styles.summaryColumn : sharedStyles.row}>
          <AppText style={[styles.summary, !isFontLarge && sharedStyles.fill]} testID="rules-summary">
            {formatRulesSummary(sport, rules, translator)}
          </AppText>
          <Button
            variant="text"
            label={translate('setup.rules.edit')}
            onPress={openEditor}
            style={styles.editButton}
            testID="edit-rules-button"
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  summaryColumn: { alignItems: 'flex-start' },
  summary: { paddingVertical: spacing.xs },
  editButton: { marginHorizontal: -spacing.sm },
});
