import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function TeamsScreen(_props: ScreenProps<'Teams'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
