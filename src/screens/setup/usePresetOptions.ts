import type { Rules } from '../../domain/engines/ruleFields';
import type { RulePreset } from '../../domain/sports/rulePreset';
import { getPresetNameKey, getPresetRules, type SportDef } from '../../domain/sports/sportDef';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';

export interface PresetOption {
  id: string;
  name: string;
  rules: Rules;
  sideCount?: number;
}

export function usePresetOptions(sport: SportDef): {
  builtInPresets: PresetOption[];
  savedPresets: RulePreset[];
} {
  const { translateLabel } = useTranslator();
  const presets = useAppStore('presets', (state) => state.presets);
  return {
    builtInPresets: sport.presets.map((preset) => ({
      ...preset,
      name: translateLabel({ key: getPresetNameKey(sport, preset.id) }),
      rules: getPresetRules(sport, preset),
    })),
    savedPresets: presets.filter((preset) => preset.sportId === sport.id),
  };
}
