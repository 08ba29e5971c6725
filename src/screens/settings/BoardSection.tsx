import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { ThemePicker } from '../../listItems/ThemePicker';
import { useAppStore } from '../../stores/StoresContext';
import { getBoardTheme } from '../../theme/boardThemes';
import { useTranslator } from '../../translations/TranslatorContext';
import { SettingSwitch } from './SettingSwitch';

export function BoardSection(): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const theme = getBoardTheme(settings.defaultThemeId);
  return (
    <>
      <SectionTitle title={translate('settings.board.title')} />
      <Card>
        <View style={sharedStyles.row}>
          <AppText variant="title" style={sharedStyles.fill}>
            {translate('settings.board.defaultTheme')}
          </AppText>
          <Pill label={translateLabel({ key: `common.theme.${theme.id}` })} />
        </View>
        <ThemePicker
          themeId={theme.id}
          isSevenSegment={settings.sevenSegment}
          onChange={(defaultThemeId) => updateSettings({ defaultThemeId })}
        />
        <Divider />
        <SettingSwitch
          name="sevenSegment"
          title={translate('settings.board.sevenSegment')}
          caption={translate('settings.board.sevenSegmentCaption')}
        />
      </Card>
    </>
  );
}
