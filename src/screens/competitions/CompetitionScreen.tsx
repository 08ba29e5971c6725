import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CompetitionBoard } from '../../boards/competitions/CompetitionBoard';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { sharedStyles } from '../../components/sharedStyles';
import { HistoryButtons } from '../../listItems/competitions/HistoryButtons';
import { getBoardTheme } from '../../theme/boardThemes';
import { colors } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardHeaderActions } from '../BoardHeaderActions';
import { FullscreenBoard } from '../FullscreenBoard';
import type { AppNavigation, ScreenProps } from '../navigation';
import { useFullscreen } from '../useFullscreen';
import { CompetitionLoader, type LoadedCompetition } from './CompetitionLoader';
import { GridView } from './GridView';
import { TournamentView } from './TournamentView';
import { useCompetitionDisplay } from './useCompetitionDisplay';
import { useEntryRecorder } from './useEntryRecorder';

function OpenCompetition(loaded: LoadedCompetition): ReactElement {
  const { state } = loaded;
  const { id: competitionId, name, themeId } = state.competition;
  const navigation = useNavigation<AppNavigation>();
  const { translate } = useTranslator();
  const { isFullscreen, enterFullscreen, exitFullscreen } = useFullscreen();
  const { recordEntry, confirmationDialog } = useEntryRecorder(loaded);
  const viewProps = { notice: useCompetitionDisplay(competitionId), recordEntry };

  const footer = (
    <>
      <HistoryButtons state={state} onRecord={recordEntry} />
      <IconButton
        icon="share-variant"
        color={colors.primary}
        isOutlined
        accessibilityLabel={translate('common.share')}
        onPress={() => navigation.navigate('CompetitionShare', { competitionId })}
        testID="share-competition-button"
      />
      <IconButton
        icon="pencil"
        color={colors.primary}
        isOutlined
        accessibilityLabel={translate('competitions.edit')}
        onPress={() => navigation.navigate('CompetitionEdit', { competitionId })}
        testID="edit-competition-button"
      />
    </>
  );
  // The screen stays mounted behind the fullscreen board, so that turning the phone loses no typed result.
  return (
    <>
      <View style={isFullscreen ? sharedStyles.hidden : sharedStyles.fill}>
        <Screen
          title={name}
          actions={<BoardHeaderActions onEnterFullscreen={enterFullscreen} />}
          footer={footer}
          isScrollable={false}
          testID="competition-screen"
        >
          {state.type === 'tournament' ? (
            <TournamentView state={state} {...viewProps} />
          ) : (
            <GridView state={state} {...viewProps} />
          )}
          {confirmationDialog}
        </Screen>
      </View>
      {isFullscreen && (
        <FullscreenBoard
          backgroundColor={getBoardTheme(themeId).bg}
          renderBoard={(size) => <CompetitionBoard state={state} {...size} testID="fullscreen-board" />}
          onExit={exitFullscreen}
        />
      )}
    </>
  );
}

export function CompetitionScreen({ route }: ScreenProps<'Competition'>): ReactElement {
  return (
    <CompetitionLoader competitionId={route.params.competitionId}>
      {(loaded) => <OpenCompetition {...loaded} />}
    </CompetitionLoader>
  );
}
