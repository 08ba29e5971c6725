import { useMemo, useState, type ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { useTimedValue } from '../../components/useClockReading';
import type { CompetitionState } from '../../domain/competitions/competitionState';
import { createBoardPages, type BoardPage } from './boardPages';
import { CompetitionPage } from './CompetitionPage';
import { getPageLayout } from './pageLayout';

export const PAGE_DURATION_MS = 8000;

interface CompetitionBoardProps {
  state: CompetitionState;
  width: number;
  height: number;
  testID: string;
}

function CyclingPages(pageProps: CompetitionBoardProps & { pages: BoardPage[] }): ReactElement {
  const { time } = useAdapters();
  const [startEpochMs] = useState(() => time.getNowMs());
  const pageCount = pageProps.pages.length;
  const pageIndex = useTimedValue(
    (nowMs) => Math.floor(Math.abs(nowMs - startEpochMs) / PAGE_DURATION_MS) % pageCount,
    pageCount > 1,
  );
  return <CompetitionPage {...pageProps} pageIndex={pageIndex} />;
}

/**
 * The fullscreen and TV board of any competition. It cycles through its pages, and returns to the first when
 * that becomes the bracket or the podium.
 */
export function CompetitionBoard(boardProps: CompetitionBoardProps): ReactElement {
  const { state, width, height } = boardProps;
  const { maxRowCount } = getPageLayout(width, height);
  const pages = useMemo(() => createBoardPages(state, maxRowCount), [state, maxRowCount]);
  return <CyclingPages key={pages[0]?.type} {...boardProps} pages={pages} />;
}
