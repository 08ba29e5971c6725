import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, sizes, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { AppText } from './AppText';
import { COMPACT_FONT_SCALE } from './fontScale';
import { HeaderButton } from './HeaderButton';
import { Icon, type IconName } from './Icon';
import { sharedStyles } from './sharedStyles';

const LEFT_EDGE = { x: 0, y: 0 };
const RIGHT_EDGE = { x: 1, y: 0 };

export interface HeaderProps {
  title: string;
  /** Stands in place of the back button on the first screen. */
  icon?: IconName;
  /** `HeaderButton`s at the end edge. */
  actions?: ReactNode;
}

export function Header({ title, icon, actions }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { translate, isRightToLeft } = useTranslator();
  return (
    <LinearGradient
      colors={gradients.header}
      start={isRightToLeft ? RIGHT_EDGE : LEFT_EDGE}
      end={isRightToLeft ? LEFT_EDGE : RIGHT_EDGE}
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      <View style={styles.bar}>
        {icon ? (
          <View style={styles.icon}>
            <Icon name={icon} size={28} color={colors.white} />
          </View>
        ) : (
          <HeaderButton
            icon="arrow-left"
            accessibilityLabel={translate('common.back')}
            onPress={navigation.goBack}
            testID="back-button"
          />
        )}
        <AppText
          role="heading"
          variant="heading"
          color={colors.white}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={sharedStyles.fill}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  icon: { paddingHorizontal: spacing.xs },
});
