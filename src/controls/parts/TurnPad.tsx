import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import { getItem } from '../../domain/core/arrays';
import { getTextColorOn } from '../../theme/contrast';
import { spacing } from '../../theme/tokens';
import { useControlSession } from '../ControlContext';
import { CONTROL_GAP } from './ButtonRow';

interface TurnPadProps {
  /** The side that is batting or throwing. */
  sideIndex: number;
  icon: IconName;
  /** The state of the turn, or what to tap next. */
  status: string;
  children: ReactNode;
}

/** One full-width column in the colour of the side whose turn it is. It adds 38 points to the height of its rows. */
export function TurnPad({ sideIndex, icon, status, children }: TurnPadProps): ReactElement {
  const { name, colorPrimary } = getItem(useControlSession().match.sides, sideIndex).teamSnapshot;
  const textProps = { color: getTextColorOn(colorPrimary), numberOfLines: 1, allowFontScaling: false };
  return (
    <View style={[styles.pad, { backgroundColor: colorPrimary }]} testID={`side-column-${sideIndex}`}>
      <View style={styles.nameRow}>
        <Icon name={icon} size={18} color={textProps.color} />
        <AppText variant="title" {...textProps} style={sharedStyles.shrink}>
          {name}
        </AppText>
        <AppText variant="label" {...textProps} style={styles.status} testID="turn-status">
          {status}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, gap: CONTROL_GAP, padding: CONTROL_GAP + 2, paddingTop: spacing.xs },
  nameRow: { height: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flexShrink: 0, marginStart: 'auto', paddingStart: spacing.sm },
});
