import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../navigation';

export function MatchReportScreen(_props: ScreenProps<'MatchReport'>): ReactElement {
  return <Screen title="">{null}</Screen>;
}
