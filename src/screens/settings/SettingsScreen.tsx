import type { ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { BackupSection } from '../report/BackupSection';
import { BoardSection } from './BoardSection';
import { LanguageSection } from './LanguageSection';
import { PrivacySection } from './PrivacySection';
import { SettingSwitch } from './SettingSwitch';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { translate } = useTranslator();
  const { startup } = useAdapters();
  return (
    <Screen title={translate('settings.title')} testID="settings-screen">
      <LanguageSection />
      <BoardSection />

      <SectionTitle title={translate('settings.scoring.title')} />
      <Card>
        <SettingSwitch
          name="sound"
          title={translate('settings.scoring.sound')}
          caption={translate('settings.scoring.soundCaption')}
        />
        <Divider />
        <SettingSwitch
          name="tapToScore"
          title={translate('settings.scoring.tapToScore')}
          caption={translate('settings.scoring.tapToScoreCaption')}
        />
        <Divider />
        <SettingSwitch
          name="followEnds"
          title={translate('settings.scoring.followEnds')}
          caption={translate('settings.scoring.followEndsCaption')}
        />
      </Card>

      <PrivacySection />
      <BackupSection />

      <SectionTitle title={translate('settings.about.title')} />
      <Card>
        <MenuRow
          icon="scale-balance"
          title={translate('settings.about.licenses')}
          caption={translate('settings.about.licensesCaption')}
          onPress={() => navigation.navigate('Licenses')}
          testID="licenses-button"
        />
      </Card>
      <AppText variant="caption" isCentered testID="app-version">
        {translate('settings.about.version', { version: startup.appVersion })}
      </AppText>
    </Screen>
  );
}
