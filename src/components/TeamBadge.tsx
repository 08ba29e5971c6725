import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import type { TeamSnapshot } from '../domain/match/match';
import { getTextColorOn } from '../theme/contrast';
import { colors, fonts } from '../theme/tokens';
import { useAdapters } from './AdaptersContext';

interface TeamBadgeProps {
  team: Pick<TeamSnapshot, 'name' | 'colorPrimary' | 'crestFileName'>;
  size?: number;
}

/** The team's crest, or its initial on its colour. */
export function TeamBadge({ team, size = 40 }: TeamBadgeProps): ReactElement {
  const { files } = useAdapters();
  const textColor = getTextColorOn(team.colorPrimary);
  const shape = { width: size, height: size, borderRadius: size * 0.22, backgroundColor: team.colorPrimary };
  const [initial = ''] = team.name.trim();
  return (
    <View aria-hidden style={[styles.badge, shape, textColor === colors.black && styles.outlined]}>
      {team.crestFileName === undefined ? (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.46, color: textColor }]}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Image
          source={{ uri: files.getFileUri('crests', team.crestFileName) }}
          style={{ width: size, height: size }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.border },
  initial: { fontFamily: fonts.bold, includeFontPadding: false },
});
