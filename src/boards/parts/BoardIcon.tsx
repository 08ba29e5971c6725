import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { memoizeByValue } from '../../components/memoizeByValue';
import { sharedStyles } from '../../components/sharedStyles';
import { useBoardAppearance } from './BoardCanvas';
import { getRectStyle, type Rect } from './rect';

interface BoardIconProps {
  /** `menu-left` and `menu-right` are arrows that Hebrew does not mirror. */
  icon: IconName;
  rect: Rect;
  color?: string;
  testID?: string;
}

export const BoardIcon = memoizeByValue(function BoardIcon({
  icon,
  rect,
  color,
  testID,
}: BoardIconProps): ReactElement {
  const { theme } = useBoardAppearance();
  return (
    <View testID={testID} style={[getRectStyle(rect), sharedStyles.centered]}>
      <Icon name={icon} size={Math.max(1, Math.min(rect.width, rect.height))} color={color ?? theme.label} />
    </View>
  );
});
