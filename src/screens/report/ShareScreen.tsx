import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function ShareScreen(_props: ScreenProps<'Share'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
