import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { useTranslator } from '../translations/TranslatorContext';

/** What a match's screen shows while `useMatchSession` has no session. */
export function MatchUnavailable({ title, isMissing }: { title: string; isMissing: boolean }): ReactElement {
  const { translate } = useTranslator();
  return (
    <Screen title={title}>
      {isMissing ? (
        <EmptyState
          icon="file-alert-outline"
          title={translate('match.missing.title')}
          message={translate('match.missing.message')}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
