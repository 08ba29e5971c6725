import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function SettingsScreen(_props: ScreenProps<'Settings'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
