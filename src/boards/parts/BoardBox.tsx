import type { ReactElement } from 'react';
import { View } from 'react-native';
import { memoizeByValue } from '../../components/memoizeByValue';
import { getRectStyle, type Rect } from './rect';

interface BoardBoxProps {
  rect: Rect;
  color?: string;
  borderColor?: string;
  /** The default suits a small shape. A panel gives its own, in proportion to the board. */
  borderWidth?: number;
  /** A sixth of the shorter side by default. */
  radius?: number;
  testID?: string;
}

/** A filled or outlined shape: a panel, a divider, a card or a dot. */
export const BoardBox = memoizeByValue(function BoardBox({
  rect,
  color,
  borderColor,
  borderWidth,
  radius,
  testID,
}: BoardBoxProps): ReactElement {
  const shortSide = Math.min(rect.width, rect.height);
  const border = borderColor !== undefined && {
    borderColor,
    borderWidth: Math.max(1, borderWidth ?? Math.min(shortSide * 0.14, 6)),
  };
  return (
    <View
      testID={testID}
      style={[getRectStyle(rect), { backgroundColor: color, borderRadius: radius ?? shortSide / 6 }, border]}
    />
  );
});
