import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function LogScreen(_props: ScreenProps<'Log'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
