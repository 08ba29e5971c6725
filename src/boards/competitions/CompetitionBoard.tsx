import { useMemo, useState, type ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { useTimedValue } from '../../components/useClockReading';
import type { CompetitionState } from '../../domain/competitions/competitionState';
import { createBoardPages } from './boardPages';
import { CompetitionPage } from './CompetitionPage';
import { getPageLayout } from './pageLayout';

export const PAGE_DURATION_MS = 8000;

interface CompetitionBoardProps {
  state: CompetitionState;
  width: number;
  height: number;
  testID: string;
}

/** The fullscreen and TV board of any competition. It starts on its first page and cycles through the rest. */
export function CompetitionBoard({ state, ...canvasProps }: CompetitionBoardProps): ReactElement {
  const { time } = useAdapters();
  const [startEpochMs] = useState(() => time.getNowMs());
  const { maxRowCount } = getPageLayout(canvasProps.width, canvasProps.height);
  const pages = useMemo(() => createBoardPages(state, maxRowCount), [state, maxRowCount]);
  const pageIndex = useTimedValue(
    (nowMs) => Math.floor(Math.abs(nowMs - startEpochMs) / PAGE_DURATION_MS) % pages.length,
    pages.length > 1,
  );
  return <CompetitionPage {...canvasProps} state={state} pages={pages} pageIndex={pageIndex} />;
}
