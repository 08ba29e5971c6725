import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderButton } from '../../components/HeaderButton';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { sharedStyles } from '../../components/sharedStyles';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { IndividualPlayerList } from './IndividualPlayerList';
import { TeamList } from './TeamList';

const TABS = ['teams', 'players'] as const;

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>): ReactElement {
  const { translate } = useTranslator();
  const [tab, setTab] = useState<(typeof TABS)[number]>('teams');
  const statsButton = (
    <HeaderButton
      icon="chart-bar"
      label={translate('teams.stats.title')}
      accessibilityLabel={translate('teams.stats.title')}
      onPress={() => navigation.navigate('PlayerStats')}
      testID="player-stats-button"
    />
  );
  return (
    <Screen title={translate('teams.title')} actions={statsButton} isScrollable={false} testID="teams-screen">
      <View style={[sharedStyles.content, styles.tabs]}>
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: translate(`teams.tab.${value}`) }))}
          value={tab}
          onChange={setTab}
          testID="teams-tab"
        />
      </View>
      {tab === 'teams' ? <TeamList /> : <IndividualPlayerList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingBottom: 0 } });
