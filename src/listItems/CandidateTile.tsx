import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { createRange } from '../domain/core/arrays';
import type { CreditCandidate } from '../domain/teams/creditCandidates';
import { colors, radii } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { CreditTile } from './CreditTile';

const MAX_FOUL_DOT_COUNT = 6;

function getInitials(name: string): string {
  return name
    .split(' ')
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** A player's shirt number above the first name, with a dot for each foul. */
export function CandidateTile({
  candidate,
  onPress,
}: {
  candidate: CreditCandidate;
  onPress: () => void;
}): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { playerId, playerSnapshot, foulCount, suggestion, quotaUse } = candidate;
  const { name, number } = playerSnapshot;
  const isSuggested = suggestion !== null;
  const isOut = candidate.isOut || (quotaUse !== null && quotaUse.count >= quotaUse.max);
  const hint = suggestion ? translateLabel(suggestion) : quotaUse && `${quotaUse.count}/${quotaUse.max}`;
  const status = candidate.isOut ? translate('teams.credit.out') : hint;
  const fouls = foulCount > 0 ? translate('teams.credit.fouls', { count: foulCount }) : null;
  const suggestedColor = isSuggested ? colors.accentText : undefined;
  const color = isOut ? colors.danger : suggestedColor;
  return (
    <CreditTile
      accessibilityLabel={[number, name, fouls, status]
        .filter((part) => part !== undefined && part !== null)
        .join(', ')}
      onPress={onPress}
      style={[isSuggested && styles.suggested, isOut && styles.out]}
      testID={`credit-player-${number ?? playerId}`}
    >
      <AppText
        variant="heading"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.number, isOut && styles.struck]}
      >
        {number ?? getInitials(name)}
      </AppText>
      <AppText
        variant={status === null ? 'caption' : 'captionBold'}
        color={color ?? colors.body}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.name}
      >
        {status ?? name.split(' ')[0]}
      </AppText>
      <View style={styles.fouls}>
        {createRange(Math.min(foulCount, MAX_FOUL_DOT_COUNT)).map((index) => (
          <View key={index} style={styles.foulDot} />
        ))}
      </View>
    </CreditTile>
  );
}

const styles = StyleSheet.create({
  suggested: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.accentFill },
  out: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  number: { lineHeight: 24 },
  struck: { textDecorationLine: 'line-through' },
  name: { maxWidth: '100%', lineHeight: 16 },
  fouls: { height: 8, flexDirection: 'row', alignItems: 'center', gap: 2 },
  foulDot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.danger },
});
