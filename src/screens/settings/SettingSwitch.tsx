import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppStore } from '../../stores/StoresContext';

interface SettingSwitchProps {
  name: 'sevenSegment' | 'sound' | 'tapToScore' | 'followEnds' | 'usageStatsOn';
  title: string;
  caption: string;
}

/** A switch that reads and saves the setting `name`. */
export function SettingSwitch({ name, title, caption }: SettingSwitchProps): ReactElement {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  return (
    <SwitchRow
      title={title}
      caption={caption}
      value={settings[name]}
      onChange={(value) => updateSettings({ [name]: value })}
      testID={`${name}-switch`}
    />
  );
}
