import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { getKind, type Competition } from '../../domain/competitions/competition';
import { createCompetition } from '../../domain/competitions/createCompetition';
import { useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { CompetitionForm } from './setup/CompetitionForm';
import { createDefaultParticipants } from './setup/participants';

export function CompetitionSetupScreen({ route, navigation }: ScreenProps<'CompetitionSetup'>): ReactElement {
  const { boardId } = route.params;
  const translator = useTranslator();
  const { createId, time } = useAdapters();
  const { competitions, settings } = useStores();
  const [initialCompetition] = useState(() =>
    createCompetition(getKind(boardId), {
      id: createId(),
      name: translator.translate(`competitions.defaultName.${boardId}`),
      themeId: settings.getState().settings.defaultThemeId,
      createdAt: time.getNowMs(),
      participants: createDefaultParticipants(getKind(boardId), translator),
    }),
  );

  function startCompetition(competition: Competition): void {
    competitions.getState().saveCompetition(competition);
    navigation.reset({
      index: 2,
      routes: [
        { name: 'Home', key: navigation.getState().routes[0]?.key },
        { name: 'Competitions' },
        { name: 'Competition', params: { competitionId: competition.id } },
      ],
    });
  }

  return <CompetitionForm initialCompetition={initialCompetition} onSubmit={startCompetition} />;
}
