import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function NewMatchScreen(_props: ScreenProps<'NewMatch'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
