import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { HeaderButton } from '../../components/HeaderButton';
import { toIconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { isInProgress } from '../../domain/match/match';
import type { MatchSummary } from '../../domain/match/summary';
import { MatchCard } from '../../listItems/MatchCard';
import { NoMatchesCard } from '../../listItems/NoMatchesCard';
import { ResumeBanner } from '../../listItems/ResumeBanner';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useLiveSessions } from './useMatchSummaries';
import { useRecentSports } from './useRecentSports';
import type { ScreenProps } from '../navigation';
import { useImportFile } from '../report/useImportFile';

const RECENT_MATCH_COUNT = 8;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { matches, toast } = useStores();
  const summaries = useAppStore('matches', (state) => state.summaries);
  const liveSessions = useLiveSessions();
  const recentSports = useRecentSports();
  const importMatch = useImportFile();
  const recentSummaries = summaries.filter((summary) => !isInProgress(summary)).slice(0, RECENT_MATCH_COUNT);
  const openReport = useCallback(
    ({ id }: MatchSummary) => navigation.navigate('MatchReport', { matchId: id }),
    [navigation],
  );

  function dismissMatch(matchId: string): void {
    matches.getState().abandonMatch(matchId);
    toast.getState().showToast(translate('setup.home.dismissed'));
  }

  // Only one banner stands above New Match, which must stay on the first screenful.
  const [newestBanner, ...olderBanners] = liveSessions.map((session) => (
    <ResumeBanner
      key={session.match.id}
      session={session}
      onResume={() => navigation.navigate('Control', { matchId: session.match.id })}
      onDismiss={() => dismissMatch(session.match.id)}
    />
  ));
  const newMatchButton = (
    <Button
      icon="plus"
      label={translate('setup.home.newMatch')}
      onPress={() => navigation.navigate('NewMatch')}
      testID="new-match-button"
    />
  );
  const headerActions = (
    <>
      <HeaderButton
        icon="folder-open"
        accessibilityLabel={translate('setup.home.import')}
        onPress={importMatch}
        testID="import-button"
      />
      <HeaderButton
        icon="cog"
        accessibilityLabel={translate('setup.home.settings')}
        onPress={() => navigation.navigate('Settings')}
        testID="settings-button"
      />
    </>
  );
  return (
    <Screen
      title={translate('common.appName')}
      icon="scoreboard"
      actions={headerActions}
      testID="home-screen"
    >
      {newestBanner}
      {summaries.length === 0 ? <NoMatchesCard action={newMatchButton} /> : newMatchButton}
      {recentSports.length > 0 && (
        <ChipRow>
          {recentSports.map(({ id, nameKey, icon }) => (
            <Chip
              key={id}
              icon={toIconName(icon)}
              label={translateLabel({ key: nameKey })}
              onPress={() => navigation.navigate('MatchSetup', { sportId: id })}
              testID={`recent-sport-${id}`}
            />
          ))}
        </ChipRow>
      )}
      <View style={sharedStyles.wrappingRow}>
        <Button
          variant="secondary"
          icon="account-group"
          label={translate('teams.title')}
          onPress={() => navigation.navigate('Teams')}
          style={styles.sectionButton}
          testID="teams-button"
        />
        <Button
          variant="secondary"
          icon="tournament"
          label={translate('setup.home.competitions')}
          onPress={() => navigation.navigate('Competitions')}
          style={styles.sectionButton}
          testID="competitions-button"
        />
      </View>
      {olderBanners}
      {recentSummaries.length > 0 && (
        <SectionTitle
          title={translate('setup.home.recent')}
          action={
            <Button
              variant="text"
              label={translate('setup.home.seeAll')}
              onPress={() => navigation.navigate('History')}
              style={styles.seeAllButton}
              testID="history-button"
            />
          }
        />
      )}
      {recentSummaries.map((summary) => (
        <MatchCard key={summary.id} summary={summary} onPress={openReport} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionButton: { flexGrow: 1, minWidth: '48%' },
  seeAllButton: { marginVertical: -spacing.sm },
});
