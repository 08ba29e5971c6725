import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { getTextColorOn } from '../../theme/contrast';
import { spacing } from '../../theme/tokens';
import { useControlCommands, useControlSession } from '../ControlContext';
import { CONTROL_GAP } from './ButtonRow';

interface SideColumnsProps {
  /** The buttons of one side, in a flex column below its name. */
  renderColumn: (sideIndex: number, sideName: string) => ReactNode;
  /** The side whose name has `icon` beside it. */
  marker?: { sideIndex: number | null; icon: IconName };
}

/** The two team-colour columns, home on the left unless swapped. Each adds 38 points to the height of its buttons. */
export function SideColumns({ renderColumn, marker }: SideColumnsProps): ReactElement {
  const { sides } = useControlSession().match;
  const { areColumnsSwapped } = useControlCommands();
  return (
    <View style={[styles.columns, LEFT_TO_RIGHT]}>
      {(areColumnsSwapped ? [...sides].reverse() : sides).map(
        ({ sideIndex, teamSnapshot: { name, colorPrimary } }) => {
          const textColor = getTextColorOn(colorPrimary);
          return (
            <View
              key={sideIndex}
              style={[styles.column, { backgroundColor: colorPrimary }]}
              testID={`side-column-${sideIndex}`}
            >
              <View style={styles.nameRow}>
                {marker?.sideIndex === sideIndex && <Icon name={marker.icon} size={18} color={textColor} />}
                <AppText
                  variant="title"
                  color={textColor}
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={sharedStyles.shrink}
                >
                  {name}
                </AppText>
              </View>
              {renderColumn(sideIndex, name)}
            </View>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, gap: CONTROL_GAP, padding: CONTROL_GAP + 2, paddingTop: spacing.xs },
  nameRow: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
