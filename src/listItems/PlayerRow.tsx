import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { sharedStyles } from '../components/sharedStyles';
import type { PlayerSnapshot } from '../domain/core/events';
import { colors, radii, spacing } from '../theme/tokens';

interface PlayerRowProps {
  player: PlayerSnapshot;
  /** Absent in a preview. */
  onPress?: () => void;
  trailing?: ReactNode;
  testID?: string;
}

export function PlayerRow({ player, onPress, trailing, testID }: PlayerRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card} testID={testID}>
      <View style={styles.number}>
        {player.number === undefined ? (
          <Icon name="account" color={colors.accentText} />
        ) : (
          <AppText variant="title" color={colors.accentText}>
            {player.number}
          </AppText>
        )}
      </View>
      <View style={styles.name}>
        <AppText variant="large" style={sharedStyles.shrink}>
          {player.name}
        </AppText>
      </View>
      {onPress && <Icon name="pencil-outline" color={colors.caption} />}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingEnd: spacing.md,
  },
  number: {
    minWidth: 40,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
  name: { flex: 1, flexDirection: 'row' },
});
