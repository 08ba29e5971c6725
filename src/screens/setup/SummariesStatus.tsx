import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { useTranslator } from '../../translations/TranslatorContext';
import type { AllSummaries } from './useMatchSummaries';

/** The loading and error states of `useAllSummaries`. */
export function SummariesStatus({
  status,
  retryLoading,
}: Omit<AllSummaries, 'summaries'>): ReactElement | null {
  const { translate } = useTranslator();
  if (status === 'loaded') return null;
  if (status === 'loading') return <LoadingState />;
  const retryButton = (
    <Button
      variant="text"
      label={translate('common.retry')}
      onPress={retryLoading}
      testID="retry-loading-button"
    />
  );
  return <Notice tone="danger" message={translate('setup.history.loadFailed')} action={retryButton} />;
}
