import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function HomeScreen(_props: ScreenProps<'Home'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
