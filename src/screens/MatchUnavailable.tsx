import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { useTranslator } from '../translations/TranslatorContext';
import type { MatchLoadState } from './useMatchSession';

/** What a match's screen shows while `useMatchSession` has no session. */
export function MatchUnavailable({
  title,
  status,
  retryLoading,
}: { title: string } & MatchLoadState): ReactElement {
  const { translate } = useTranslator();
  const retryButton = (
    <Button label={translate('common.retry')} onPress={retryLoading} testID="retry-loading-button" />
  );
  return (
    <Screen title={title}>
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="file-alert-outline"
          title={translate('match.missing.title')}
          message={translate(status === 'failed' ? 'match.missing.readFailed' : 'match.missing.message')}
          action={status === 'failed' && retryButton}
        />
      )}
    </Screen>
  );
}
