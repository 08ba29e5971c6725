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

/** The number of a name such as "Lane 2", whose initial the other sides share; otherwise the initial. */
function getMonogram(name: string): string {
  const [initial = ''] = name.trim();
  return /\s(\d{1,2})$/.exec(name)?.[1] ?? initial.toUpperCase();
}

/** The team's crest, or its monogram on its colour. */
export function TeamBadge({ team, size = 40 }: TeamBadgeProps): ReactElement {
  const { files } = useAdapters();
  const textColor = getTextColorOn(team.colorPrimary);
  const shape = { width: size, height: size, borderRadius: size * 0.22, backgroundColor: team.colorPrimary };
  return (
    <View aria-hidden style={[styles.badge, shape, textColor === colors.black && styles.outlined]}>
      {team.crestFileName === undefined ? (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.46, color: textColor }]}>
          {getMonogram(team.name)}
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
