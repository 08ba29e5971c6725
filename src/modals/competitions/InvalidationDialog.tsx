import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Competition } from '../../domain/competitions/competition';
import type { Fixture } from '../../domain/competitions/fixture';
import { formatFixture } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';

const MAX_LISTED_FIXTURE_COUNT = 7;

interface InvalidationDialogProps {
  competition: Competition;
  fixtures: readonly Fixture[];
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a change takes the results of `fixtures` out of a competition. */
export function InvalidationDialog({
  competition,
  fixtures,
  ...callbacks
}: InvalidationDialogProps): ReactElement {
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const lines = fixtures
    .slice(0, MAX_LISTED_FIXTURE_COUNT)
    .map(
      (fixture) =>
        `${translateLabel(fixture.roundLabel)}: ${formatFixture(competition, fixture, translator)}`,
    );
  return (
    <ConfirmDialog
      title={translate('competitions.invalidation.title')}
      message={[
        translate('competitions.invalidation.message', { count: fixtures.length, name: competition.name }),
        '',
        ...lines,
        ...(fixtures.length > lines.length ? ['…'] : []),
      ].join('\n')}
      confirmLabel={translate('competitions.invalidation.confirm')}
      isDestructive
      {...callbacks}
    />
  );
}
