import type { ReactElement } from 'react';
import { useTranslator } from '../translations/TranslatorContext';
import { EmptyState } from './EmptyState';

/** The state of a list whose search found nothing. */
export function NoResults(): ReactElement {
  const { translate } = useTranslator();
  return (
    <EmptyState
      icon="magnify"
      title={translate('teams.noResultsTitle')}
      message={translate('teams.noResultsMessage')}
      testID="no-results"
    />
  );
}
