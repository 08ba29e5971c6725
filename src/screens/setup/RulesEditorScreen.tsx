import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { sharedStyles } from '../../components/sharedStyles';
import { getSport } from '../../domain/sports/catalog';
import { createRuleDrafts, validateRuleDrafts } from '../../domain/sports/ruleDraft';
import { areRulesEqual } from '../../domain/sports/sportRules';
import type { Rules } from '../../domain/engines/ruleFields';
import { RuleDraftField } from '../../listItems/rules/RuleDraftField';
import { PresetNameDialog } from '../../modals/PresetNameDialog';
import { useStores } from '../../stores/StoresContext';
import { colors, spacing } from '../../theme/tokens';
import { getRuleNames } from '../../translations/ruleRows';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import type { EditedRules } from './RulesSection';
import { SavedPresetCard } from './SavedPresetCard';
import { usePresetOptions } from './usePresetOptions';
import { useDiscardGuard } from '../useDiscardGuard';

export function RulesEditorScreen({ navigation, route }: ScreenProps<'RulesEditor'>): ReactElement {
  const { sportId, rules: initialRules, presetId, callerRouteKey, isForOneMatch } = route.params;
  const sport = getSport(sportId);
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const { presets, toast } = useStores();
  const { builtInPresets, savedPresets } = usePresetOptions(sport);
  const [drafts, setDrafts] = useState(() => createRuleDrafts(sport, initialRules));
  const [isNamingPreset, setIsNamingPreset] = useState(false);
  const { rules, activeNames, conflicts } = validateRuleDrafts(sport, initialRules, drafts);
  const { discardDialog, closeScreen } = useDiscardGuard(
    rules === null || !areRulesEqual(sport, rules, initialRules),
  );
  const openedPreset = savedPresets.find(({ id }) => id === presetId);
  const presetNames = [...builtInPresets, ...savedPresets].map(({ name }) => name);

  function returnRules(editedRules: EditedRules): void {
    navigation.dispatch({ ...CommonActions.setParams({ editedRules }), source: callerRouteKey });
    closeScreen();
  }

  function savePreset(name: string, presetRules: Rules): void {
    const replacedPreset = savedPresets.find((preset) => preset.name === name);
    if (replacedPreset) presets.getState().savePreset({ ...replacedPreset, rules: presetRules });
    const savedId =
      replacedPreset?.id ?? presets.getState().createPreset({ sportId, name, rules: presetRules });
    returnRules({ rules: presetRules, presetId: savedId });
  }

  const showErrorToast = (): void => toast.getState().showToast(translate('setup.rules.fixErrors'), 'danger');
  const footer = (
    <>
      <Button
        variant="secondary"
        label={translate('setup.presets.save')}
        onPress={rules ? () => setIsNamingPreset(true) : showErrorToast}
        style={sharedStyles.fill}
        testID="save-preset-button"
      />
      <Button
        label={translate(isForOneMatch ? 'setup.rules.applyToMatch' : 'setup.rules.apply')}
        onPress={rules ? () => returnRules({ rules, presetId }) : showErrorToast}
        style={sharedStyles.fill}
        testID="apply-rules-button"
      />
    </>
  );
  return (
    <Screen
      title={translate('setup.rules.editorTitle', { sport: { key: sport.nameKey } })}
      footer={footer}
      testID="rules-editor-screen"
    >
      {openedPreset && <SavedPresetCard preset={openedPreset} presetNames={presetNames} />}
      {Object.entries(conflicts).map(
        ([name, conflict]) =>
          !activeNames.includes(name) && (
            <Notice key={name} tone="danger" message={translateLabel(conflict)} />
          ),
      )}
      <Card style={styles.card}>
        {Object.entries(drafts)
          .filter(([name]) => activeNames.includes(name))
          .map(([name, draft], index) => (
            <View key={name} style={[styles.rule, index > 0 && styles.divided]}>
              <RuleDraftField
                names={getRuleNames(sport, name, translator)}
                draft={draft}
                onChange={(newDraft) => setDrafts((current) => ({ ...current, [name]: newDraft }))}
                testID={`rule-${name}`}
              />
              {conflicts[name] && (
                <Notice
                  tone="danger"
                  message={translateLabel(conflicts[name])}
                  testID={`rule-${name}-error`}
                />
              )}
            </View>
          ))}
      </Card>
      {isNamingPreset && rules && (
        <PresetNameDialog
          title={translate('setup.presets.save')}
          initialName={openedPreset?.name ?? ''}
          takenNames={presetNames}
          replaceableNames={savedPresets.map(({ name }) => name)}
          onConfirm={(name) => savePreset(name, rules)}
          onClose={() => setIsNamingPreset(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  rule: { gap: spacing.xs, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderColor: colors.border },
});
