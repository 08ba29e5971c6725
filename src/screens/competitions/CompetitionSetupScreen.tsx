import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function CompetitionSetupScreen(_props: ScreenProps<'CompetitionSetup'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
