import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import { colors, darkColors, radii, spacing } from '../../theme/tokens';

interface PadSummaryProps {
  icon: IconName;
  title: string;
  caption: string;
}

/** Fills a panel while there is nothing to score: between innings, or once the match is decided. */
export function PadSummary({ icon, title, caption }: PadSummaryProps): ReactElement {
  return (
    <View style={[styles.card, sharedStyles.centered]} testID="pad-summary">
      <Icon name={icon} size={40} color={darkColors.highlight} />
      <AppText variant="heading" color={colors.white} isCentered allowFontScaling={false}>
        {title}
      </AppText>
      <AppText variant="large" color={darkColors.label} isCentered allowFontScaling={false}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: darkColors.border,
    borderRadius: radii.scoring,
    backgroundColor: darkColors.button,
  },
});
