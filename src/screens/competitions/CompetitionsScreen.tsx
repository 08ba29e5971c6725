import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function CompetitionsScreen(_props: ScreenProps<'Competitions'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
