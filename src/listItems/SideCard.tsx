import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { MenuRow } from '../components/MenuRow';
import { sharedStyles } from '../components/sharedStyles';
import { TeamBadge } from '../components/TeamBadge';
import type { TeamSnapshot } from '../domain/match/match';
import { colors, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

interface SideCardProps {
  team: TeamSnapshot;
  caption: string;
  onPress: () => void;
  /** Absent when the sport allows no fewer sides. */
  onRemove?: () => void;
  testID: string;
}

export function SideCard({ team, caption, onPress, onRemove, testID }: SideCardProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <Card style={[sharedStyles.row, onRemove && styles.removable]}>
      <View style={sharedStyles.fill}>
        <MenuRow
          title={team.name}
          caption={caption}
          leading={<TeamBadge team={team} size={44} />}
          trailing={<Icon name="chevron-down" />}
          onPress={onPress}
          testID={testID}
        />
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          color={colors.caption}
          accessibilityLabel={translate('setup.side.remove', { name: team.name })}
          onPress={onRemove}
          testID={`${testID}-remove`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ removable: { paddingVertical: spacing.sm, paddingEnd: spacing.xs } });
