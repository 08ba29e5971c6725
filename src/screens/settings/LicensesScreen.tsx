import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import licenses from '../../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { sizes, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

type LicenseEntry = (typeof licenses.entries)[number];

/** Package names and licence texts are English, so they stay left to right in Hebrew. */
export function LicensesScreen(): ReactElement {
  const { translate } = useTranslator();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <Screen title={translate('settings.about.licenses')} isScrollable={false}>
      <FlatList
        data={licenses.entries}
        keyExtractor={(entry) => entry.name}
        contentContainerStyle={[sharedStyles.content, styles.list]}
        renderItem={({ item: entry }) => (
          <Card
            onPress={() => setOpenEntry(entry)}
            style={[sharedStyles.row, LEFT_TO_RIGHT, styles.row]}
            testID={`license-${entry.name}`}
          >
            <AppText variant="label" isLeftToRight style={sharedStyles.fill}>
              {entry.name}
            </AppText>
            <Pill label={entry.license} />
          </Card>
        )}
      />
      {openEntry && (
        <Dialog title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <View style={[LEFT_TO_RIGHT, styles.license]}>
            <AppText variant="label" isLeftToRight>
              {openEntry.copyright || openEntry.license}
            </AppText>
            <AppText isLeftToRight>{licenses.texts[openEntry.textIndex]}</AppText>
          </View>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { minHeight: sizes.touchTarget },
  license: { gap: spacing.md },
});
