import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { memoizeByValue } from '../../components/memoizeByValue';
import { getTextColorOn } from '../../theme/contrast';
import { darkColors } from '../../theme/tokens';
import { BoardBox } from './BoardBox';
import { useBoardAppearance } from './BoardCanvas';
import { BoardText, fitText } from './BoardText';
import { alignRect, insetRect, type Alignment, type Rect } from './rect';

const FADE_IN = FadeIn.duration(180);

interface BoardBannerProps {
  text: string;
  rect: Rect;
  /** The fill; lime by default. */
  color?: string;
  alignment?: Alignment;
  testID?: string;
}

/** A filled tag as wide as its text: "Match point", "Bonus", "Lions win". */
export const BoardBanner = memoizeByValue(function BoardBanner({
  text,
  rect,
  color = darkColors.highlight,
  alignment,
  testID,
}: BoardBannerProps): ReactElement {
  const { isAnimated } = useBoardAppearance();
  const [horizontalPadding, verticalPadding] = [rect.height * 0.22, rect.height * 0.08];
  const { width } = fitText(text, insetRect(rect, horizontalPadding, verticalPadding));
  const box = alignRect(rect, width + 2 * horizontalPadding, rect.height, alignment);
  const banner = (
    <>
      <BoardBox rect={box} color={color} />
      <BoardText
        text={text}
        rect={insetRect(box, horizontalPadding, verticalPadding)}
        color={getTextColorOn(color)}
        testID={testID}
      />
    </>
  );
  if (!isAnimated) return banner;
  return (
    <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
      {banner}
    </Animated.View>
  );
});
