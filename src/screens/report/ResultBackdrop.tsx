import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MatchReport } from '../../fileFormats/matchReport';
import { getBackdropColors } from '../../theme/sideColors';

const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };
const STOP_LOCATIONS = [0, 0.42, 0.58, 1] as const;

interface ResultBackdropProps {
  report: MatchReport;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** A dark surface tinted at each edge with the colour of a side. */
export function ResultBackdrop({ report, children, style }: ResultBackdropProps): ReactElement {
  const stopColors = getBackdropColors(report.sides.map((side) => side.team.colorPrimary));
  return (
    <LinearGradient
      colors={stopColors}
      locations={STOP_LOCATIONS}
      start={LEFT_EDGE}
      end={RIGHT_EDGE}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
