import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { useAppStore } from '../../stores/StoresContext';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { SettingSwitch } from './SettingSwitch';

const TOPIC_ICONS = {
  sent: 'cloud-upload-outline',
  notSent: 'cloud-off-outline',
  kept: 'cellphone-lock',
} satisfies Record<string, IconName>;

function PrivacyTopic({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactElement {
  const { translate } = useTranslator();
  return (
    <View accessible style={styles.topic}>
      <IconTile icon={TOPIC_ICONS[topic]} size={36} />
      <View style={sharedStyles.fill}>
        <AppText variant="label">{translate(`privacy.${topic}.title`)}</AppText>
        <AppText>{translate(`privacy.${topic}.message`)}</AppText>
      </View>
    </View>
  );
}

export function PrivacySection(): ReactElement {
  const { translate } = useTranslator();
  const isUsageStatsOn = useAppStore('settings', (state) => state.settings.usageStatsOn);
  return (
    <>
      <SectionTitle title={translate('privacy.title')} />
      <Card>
        <SettingSwitch
          name="usageStatsOn"
          title={translate('privacy.usageStats')}
          caption={translate('privacy.usageStatsCaption')}
        />
        <Divider />
        <PrivacyTopic topic={isUsageStatsOn ? 'sent' : 'notSent'} />
        <PrivacyTopic topic="kept" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
});
