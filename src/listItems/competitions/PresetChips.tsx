import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { sharedStyles } from '../../components/sharedStyles';
import { hasSameRules } from '../../domain/competitions/presets';
import { useTranslator } from '../../translations/TranslatorContext';

interface PresetChipsProps<Rules> {
  presets: Record<string, Rules>;
  rules: Rules;
  onChange: (rules: Rules) => void;
}

/** No chip is selected while `rules` differs from every preset. */
export function PresetChips<Rules extends object>({
  presets,
  rules,
  onChange,
}: PresetChipsProps<Rules>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  return (
    <View
      role="radiogroup"
      aria-label={translate('competitions.setup.presets')}
      style={sharedStyles.wrappingRow}
    >
      {Object.entries(presets).map(([presetId, preset]) => (
        <Chip
          key={presetId}
          label={translateLabel({ key: `competitions.preset.${presetId}` })}
          isSelected={hasSameRules(preset, rules)}
          onPress={() => onChange(preset)}
          testID={`competition-preset-${presetId}`}
        />
      ))}
    </View>
  );
}
