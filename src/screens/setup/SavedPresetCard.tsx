import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { sharedStyles } from '../../components/sharedStyles';
import type { RulePreset } from '../../domain/sports/rulePreset';
import { PresetNameDialog } from '../../modals/PresetNameDialog';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

interface SavedPresetCardProps {
  preset: RulePreset;
  /** The names of all the sport's presets. */
  presetNames: readonly string[];
}

/** Renames or deletes one of the user's presets. */
export function SavedPresetCard({ preset, presetNames }: SavedPresetCardProps): ReactElement {
  const { translate } = useTranslator();
  const { savePreset, deletePreset } = useStores().presets.getState();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  function renamePreset(name: string): void {
    savePreset({ ...preset, name });
    setDialog(null);
  }

  return (
    <Card style={sharedStyles.row}>
      <View style={sharedStyles.fill}>
        <AppText variant="title">{preset.name}</AppText>
        <AppText variant="caption">{translate('setup.presets.yours')}</AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        color={colors.primary}
        isOutlined
        accessibilityLabel={translate('setup.presets.rename')}
        onPress={() => setDialog('rename')}
        testID="rename-preset-button"
      />
      <IconButton
        icon="trash-can-outline"
        color={colors.danger}
        isOutlined
        accessibilityLabel={translate('setup.presets.delete')}
        onPress={() => setDialog('delete')}
        testID="delete-preset-button"
      />
      {dialog === 'rename' && (
        <PresetNameDialog
          title={translate('setup.presets.rename')}
          initialName={preset.name}
          takenNames={presetNames.filter((name) => name !== preset.name)}
          onConfirm={renamePreset}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={translate('teams.editor.deleteTitle', { name: preset.name })}
          message={translate('setup.presets.deleteMessage')}
          confirmLabel={translate('common.delete')}
          isDestructive
          onConfirm={() => deletePreset(preset.id)}
          onCancel={() => setDialog(null)}
        />
      )}
    </Card>
  );
}
