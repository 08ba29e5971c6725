import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function CompetitionScreen(_props: ScreenProps<'Competition'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
