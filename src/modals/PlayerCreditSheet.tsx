import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { sharedStyles } from '../components/sharedStyles';
import { TeamBadge } from '../components/TeamBadge';
import type { TeamSnapshot } from '../domain/match/match';
import type { CreditCandidate } from '../domain/teams/creditCandidates';
import { CandidateTile } from '../listItems/CandidateTile';
import { CREDIT_COLUMN_COUNT, CREDIT_ROW_HEIGHT, CREDIT_TILE_MARGIN } from '../listItems/CreditTile';
import { ShirtNumberKeypad } from '../listItems/ShirtNumberKeypad';
import { colors, sizes, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

const HEADER_HEIGHT = sizes.touchTarget + spacing.xs;
const KEYPAD_ROW_COUNT = 2;
/** Part of a third row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 2.2;

interface PlayerCreditSheetProps {
  prompt: string;
  team: TeamSnapshot;
  candidates: readonly CreditCandidate[];
  /** A further button in the header. */
  headerAction?: ReactNode;
  onPickPlayer: (candidate: CreditCandidate) => void;
  onPickNumber: (number: number) => void;
  onSkip: () => void;
}

/** Low and without a backdrop, so that the clock and the main scoring buttons stay usable. */
export function PlayerCreditSheet({
  prompt,
  team,
  candidates,
  headerAction,
  onPickPlayer,
  onPickNumber,
  onSkip,
}: PlayerCreditSheetProps): ReactElement {
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();
  /** Null while the roster is shown in place of the keypad. */
  const [digits, setDigits] = useState(candidates.length === 0 ? '' : null);
  const rowCount =
    digits === null
      ? Math.min(Math.ceil(candidates.length / CREDIT_COLUMN_COUNT), MAX_VISIBLE_ROW_COUNT)
      : KEYPAD_ROW_COUNT;
  const paddingBottom = Math.max(insets.bottom, spacing.xs);

  const header = (
    <View style={[sharedStyles.row, styles.header]} testID="player-credit-sheet">
      <TeamBadge team={team} size={32} />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        allowFontScaling={false}
        style={[sharedStyles.fill, styles.prompt]}
      >
        {digits ? translate('teams.credit.typedNumber', { digits }) : prompt}
      </AppText>
      {headerAction}
      {candidates.length > 0 && (
        <IconButton
          icon={digits === null ? 'dialpad' : 'account-group'}
          color={colors.primary}
          isOutlined
          accessibilityLabel={translate(
            digits === null ? 'teams.credit.addByNumber' : 'teams.credit.showRoster',
          )}
          onPress={() => setDigits(digits === null ? '' : null)}
          testID="credit-keypad-button"
        />
      )}
      <Button
        variant="secondary"
        label={translate('teams.credit.skip')}
        onPress={onSkip}
        style={styles.skipButton}
        testID="credit-skip-button"
      />
    </View>
  );
  return (
    <BottomSheet header={header} onClose={onSkip}>
      <ScrollView
        style={{ height: rowCount * CREDIT_ROW_HEIGHT + paddingBottom }}
        contentContainerStyle={{ paddingBottom }}
      >
        <View style={styles.grid}>
          {digits === null ? (
            candidates.map((candidate) => (
              <CandidateTile
                key={candidate.playerId}
                candidate={candidate}
                onPress={() => onPickPlayer(candidate)}
              />
            ))
          ) : (
            <ShirtNumberKeypad digits={digits} onChange={setDigits} onConfirm={onPickNumber} />
          )}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  prompt: { lineHeight: 20 },
  skipButton: { minHeight: sizes.touchTarget, minWidth: 72 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm - CREDIT_TILE_MARGIN },
});
