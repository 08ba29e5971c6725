import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  BOARD_BRACKET_DEPTH,
  createAllSections,
  createFixturePages,
  createTablePages,
  type BoardPage,
} from '../../boards/competitions/boardPages';
import { CompetitionPage } from '../../boards/competitions/CompetitionPage';
import { getPageLayout } from '../../boards/competitions/pageLayout';
import { useAdapters } from '../../components/AdaptersContext';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { sharedStyles } from '../../components/sharedStyles';
import type { CompetitionState } from '../../domain/competitions/competitionState';
import { getItem } from '../../domain/core/arrays';
import {
  formatCompetitionCsv,
  formatCompetitionText,
  listShareSubjects,
  type ShareSubject,
} from '../../fileFormats/competitionExports';
import { colors } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { ShareView } from '../share/ShareView';
import { CompetitionLoader } from './CompetitionLoader';

/** The side of the square card until its frame is measured. */
const INITIAL_CARD_SIZE = 320;

function createSharePages(state: CompetitionState, subject: ShareSubject, maxRowCount: number): BoardPage[] {
  if (state.type === 'grid' || subject === 'standings') return createTablePages(state, maxRowCount);
  if (subject === 'matches' || !state.bracket) return createFixturePages(state, state.fixtures, maxRowCount);
  return createAllSections(state.bracket, BOARD_BRACKET_DEPTH).map((section) => ({
    type: 'bracket',
    section,
  }));
}

function CompetitionShare({ state }: { state: CompetitionState }): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { time } = useAdapters();
  const subjects = listShareSubjects(state);
  const [{ subject, pageIndex }, setSelection] = useState({ subject: getItem(subjects, 0), pageIndex: 0 });
  const [cardSize, setCardSize] = useState(INITIAL_CARD_SIZE);
  const { maxRowCount } = getPageLayout(cardSize, cardSize);
  const pages = useMemo(() => createSharePages(state, subject, maxRowCount), [state, subject, maxRowCount]);
  const hasSchedule = state.type === 'tournament' && state.competition.schedule !== undefined;
  const getSubjectName = (value: ShareSubject): string =>
    translate(`competitions.tab.${value === 'matches' && hasSchedule ? 'schedule' : value}`);

  function renderPageButton(step: 1 | -1): ReactElement {
    return (
      <IconButton
        icon={step > 0 ? 'chevron-right' : 'chevron-left'}
        color={colors.primary}
        isOutlined
        isDisabled={pages[pageIndex + step] === undefined}
        accessibilityLabel={translate(step > 0 ? 'competitions.nextPage' : 'competitions.previousPage')}
        onPress={() => setSelection({ subject, pageIndex: pageIndex + step })}
        testID={step > 0 ? 'next-page-button' : 'previous-page-button'}
      />
    );
  }

  return (
    <Screen title={translate('common.share')} testID="competition-share-screen">
      {subjects.length > 1 && (
        <SegmentedTabs
          options={subjects.map((value) => ({ value, label: getSubjectName(value) }))}
          value={subject}
          onChange={(value) => setSelection({ subject: value, pageIndex: 0 })}
          testID="share-subject"
        />
      )}
      {pages.length > 1 && (
        <View style={sharedStyles.row}>
          {renderPageButton(-1)}
          <AppText variant="label" isCentered style={sharedStyles.fill}>
            {translate('competitions.imagePage', { number: pageIndex + 1, total: pages.length })}
          </AppText>
          {renderPageButton(1)}
        </View>
      )}
      <ShareView
        fileTitle={`${state.competition.name} - ${getSubjectName(subject)}`}
        epochMs={time.getNowMs()}
        card={
          <View onLayout={({ nativeEvent }) => setCardSize(nativeEvent.layout.width || cardSize)}>
            <CompetitionPage
              state={state}
              pages={pages}
              pageIndex={pageIndex}
              width={cardSize}
              height={cardSize}
            />
          </View>
        }
        formats={[
          { id: 'image' },
          { id: 'text', createContent: () => formatCompetitionText(state, subject, translator) },
          { id: 'csv', createContent: () => formatCompetitionCsv(state, subject, translator) },
        ]}
      />
    </Screen>
  );
}

export function CompetitionShareScreen({ route }: ScreenProps<'CompetitionShare'>): ReactElement {
  return (
    <CompetitionLoader competitionId={route.params.competitionId}>
      {({ state }) => <CompetitionShare state={state} />}
    </CompetitionLoader>
  );
}
