import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { colors, competitionColors, radii, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** Less hidden width than this is only the bracket's margin. */
const MIN_HIDDEN_WIDTH = spacing.md;
const FADE_COLORS = [`${competitionColors.page}00`, competitionColors.page] as const;
const EDGES = {
  earlier: { icon: 'chevron-left', start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
  later: { icon: 'chevron-right', start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
} as const;

/** A fade and an arrow on the edge behind which more rounds lie. */
function ScrollEdge({ edge, onPress }: { edge: keyof typeof EDGES; onPress: () => void }): ReactElement {
  const { translate, isRightToLeft } = useTranslator();
  const { icon, start, end } = EDGES[edge];
  return (
    <>
      <LinearGradient colors={FADE_COLORS} start={start} end={end} style={[styles.fade, styles[edge]]} />
      {/* In Hebrew `Icon` mirrors a chevron, which the mirrored card has already done. */}
      <View style={[styles.button, styles[edge], isRightToLeft && sharedStyles.mirrored]}>
        <IconButton
          icon={icon}
          color={colors.white}
          accessibilityLabel={translate(`competitions.${edge}Rounds`)}
          onPress={onPress}
          testID={`bracket-${edge}-button`}
        />
      </View>
    </>
  );
}

interface BracketScrollViewProps {
  /** By how much `children` are wider than the card. */
  overflowWidth: number;
  /** The distance that an arrow scrolls. */
  stepWidth: number;
  children: ReactNode;
}

/** The dark card of a bracket, which scrolls sideways by a swipe or its arrows. */
export function BracketScrollView({
  overflowWidth,
  stepWidth,
  children,
}: BracketScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const scrollBy = (distance: number): void =>
    scrollViewRef.current?.scrollTo({ x: Math.max(0, Math.min(offset + distance, overflowWidth)) });
  // Right-to-left scroll offsets differ by platform, so the card is mirrored and its content mirrored back.
  const mirrorStyle = useTranslator().isRightToLeft && sharedStyles.mirrored;
  return (
    <View style={[styles.card, LEFT_TO_RIGHT, mirrorStyle]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        testID="bracket-section"
      >
        <View style={mirrorStyle}>{children}</View>
      </ScrollView>
      {offset > MIN_HIDDEN_WIDTH && <ScrollEdge edge="earlier" onPress={() => scrollBy(-stepWidth)} />}
      {overflowWidth - offset > MIN_HIDDEN_WIDTH && (
        <ScrollEdge edge="later" onPress={() => scrollBy(stepWidth)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.scoring, backgroundColor: competitionColors.page },
  fade: { position: 'absolute', top: 0, bottom: 0, width: spacing.xl, pointerEvents: 'none' },
  button: {
    position: 'absolute',
    top: 0,
    margin: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  earlier: { left: 0 },
  later: { right: 0 },
});
