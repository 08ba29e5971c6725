import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { sharedStyles } from '../../components/sharedStyles';
import type { TeamSnapshot } from '../../domain/match/match';
import { colors, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { RankedName } from './RankedName';

interface ParticipantRowProps {
  team: TeamSnapshot;
  participantIndex: number;
  onRename: () => void;
  /** Each of these two is absent where it is not allowed. */
  onMoveUp?: () => void;
  onRemove?: () => void;
}

/** A participant in seed order. A tap on the name renames it. */
export function ParticipantRow({
  team,
  participantIndex,
  onRename,
  onMoveUp,
  onRemove,
}: ParticipantRowProps): ReactElement {
  const { translate } = useTranslator();
  const { name } = team;
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        accessibilityLabel={translate('competitions.setup.rename', { name })}
        onPress={onRename}
        style={({ pressed }) => [styles.row, sharedStyles.fill, pressed && sharedStyles.pressed]}
        testID={`participant-${participantIndex}`}
      >
        <RankedName rank={participantIndex + 1} team={team} />
      </Pressable>
      {onMoveUp && (
        <IconButton
          icon="arrow-up"
          color={colors.body}
          accessibilityLabel={translate('competitions.setup.moveUp', { name })}
          onPress={onMoveUp}
          testID={`participant-${participantIndex}-up`}
        />
      )}
      {onRemove && (
        <IconButton
          icon="close"
          color={colors.body}
          accessibilityLabel={translate('competitions.setup.remove', { name })}
          onPress={onRemove}
          testID={`participant-${participantIndex}-remove`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
