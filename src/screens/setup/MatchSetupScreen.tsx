import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function MatchSetupScreen(_props: ScreenProps<'MatchSetup'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
