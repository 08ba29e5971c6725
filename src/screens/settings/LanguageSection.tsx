import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';

const LANGUAGE_SETTINGS = ['system', 'en', 'he'] as const;

export function LanguageSection(): ReactElement {
  const { translate } = useTranslator();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  return (
    <>
      <SectionTitle title={translate('settings.language.title')} />
      <Card>
        <SegmentedTabs
          options={LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: translate(`settings.language.${value}`),
          }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
          testID="language"
        />
        <AppText variant="caption">{translate('settings.language.note')}</AppText>
      </Card>
    </>
  );
}
