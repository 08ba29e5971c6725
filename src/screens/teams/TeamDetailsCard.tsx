import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColorSwatch } from '../../components/ColorSwatch';
import { IconButton } from '../../components/IconButton';
import { NameField } from '../../components/NameField';
import { Notice } from '../../components/Notice';
import { sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import type { TeamSnapshot } from '../../domain/match/match';
import { ColorDialog } from '../../modals/ColorDialog';
import { colors, radii, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useCrestPicker } from './useCrestPicker';

const COLOR_FIELDS = ['colorPrimary', 'colorSecondary'] as const;

interface TeamDetailsCardProps {
  team: TeamSnapshot;
  nameError: string | null;
  onChange: (changes: Partial<TeamSnapshot>) => void;
}

/** The name, colours and crest of the Team Editor. */
export function TeamDetailsCard({ team, nameError, onChange }: TeamDetailsCardProps): ReactElement {
  const { translate } = useTranslator();
  const { status, pickCrest } = useCrestPicker((crestFileName) => onChange({ crestFileName }));
  const [editedField, setEditedField] = useState<(typeof COLOR_FIELDS)[number] | null>(null);
  const hasCrest = team.crestFileName !== undefined;
  return (
    <Card style={styles.card}>
      <View style={styles.crestRow}>
        <View style={[styles.badgeFrame, { backgroundColor: team.colorSecondary }]}>
          <TeamBadge team={team} size={64} />
        </View>
        <Button
          variant="secondary"
          icon="image-outline"
          label={translate(hasCrest ? 'teams.editor.changeCrest' : 'teams.editor.addCrest')}
          isBusy={status === 'picking'}
          onPress={() => void pickCrest()}
          style={sharedStyles.fill}
          testID="pick-crest-button"
        />
        {hasCrest && (
          <IconButton
            icon="trash-can-outline"
            color={colors.danger}
            accessibilityLabel={translate('teams.editor.removeCrest')}
            onPress={() => onChange({ crestFileName: undefined })}
            testID="remove-crest-button"
          />
        )}
      </View>
      {status === 'refused' && (
        <Notice tone="warning" message={translate('teams.editor.crestRefused')} testID="crest-note" />
      )}
      {status === 'failed' && (
        <Notice tone="danger" message={translate('teams.editor.crestFailed')} testID="crest-error" />
      )}
      <NameField
        label={translate('teams.editor.name')}
        value={team.name}
        onChangeText={(name) => onChange({ name })}
        error={nameError}
        testID="team-name-input"
      />
      <View style={styles.colorRow}>
        {COLOR_FIELDS.map((field) => (
          <Card
            key={field}
            onPress={() => setEditedField(field)}
            style={[sharedStyles.row, styles.colorButton]}
            testID={`team-${field}-button`}
          >
            <ColorSwatch color={team[field]} />
            <AppText variant="label" style={sharedStyles.shrink}>
              {translate(`teams.editor.${field}`)}
            </AppText>
          </Card>
        ))}
      </View>
      {editedField && (
        <ColorDialog
          title={translate(`teams.editor.${editedField}`)}
          color={team[editedField]}
          onConfirm={(color) => {
            onChange({ [editedField]: color });
            setEditedField(null);
          }}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  crestRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badgeFrame: {
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.scoring + spacing.sm,
    borderColor: colors.border,
  },
  colorRow: { flexDirection: 'row', gap: spacing.sm },
  colorButton: { flex: 1, padding: spacing.sm },
});
