import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Pill } from '../components/Pill';
import { sharedStyles } from '../components/sharedStyles';
import { TeamBadge } from '../components/TeamBadge';
import type { Team } from '../domain/teams/team';
import { colors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

interface TeamCardProps {
  team: Team;
  playerCount: number;
  onPress: () => void;
}

export function TeamCard({ team, playerCount, onPress }: TeamCardProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <Card onPress={onPress} style={styles.card} testID={`team-card-${team.id}`}>
      <TeamBadge team={team} size={52} />
      <View style={styles.details}>
        <AppText variant="title" numberOfLines={2}>
          {team.name}
        </AppText>
        <View style={sharedStyles.row}>
          <View style={[styles.colorDot, { backgroundColor: team.colorPrimary }]} />
          <View style={[styles.colorDot, styles.secondDot, { backgroundColor: team.colorSecondary }]} />
          {playerCount > 0 ? (
            <Pill label={translate('teams.playerCount', { count: playerCount })} />
          ) : (
            <Pill tone="neutral" label={translate('teams.noRoster')} />
          )}
        </View>
      </View>
      <Icon name="chevron-right" color={colors.caption} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  colorDot: {
    width: 16,
    height: 16,
    borderWidth: 1,
    borderRadius: radii.card / 2,
    borderColor: colors.fieldBorder,
  },
  secondDot: { marginStart: -spacing.xs },
});
