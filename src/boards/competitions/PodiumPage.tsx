import type { ReactElement } from 'react';
import type { Participant } from '../../domain/competitions/competition';
import { getItem } from '../../domain/core/arrays';
import { useTranslator } from '../../translations/TranslatorContext';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { NameBand } from '../parts/NameBand';
import { alignRect, splitRows } from '../parts/rect';
import type { PageLayout } from './pageLayout';
import { SizedText } from './SizedText';

interface PodiumPageProps {
  /** The champion, the runner-up and, when decided, the third. */
  participants: readonly Participant[];
  layout: PageLayout;
}

export function PodiumPage({ participants, layout: { body, fontSize } }: PodiumPageProps): ReactElement {
  const { translate } = useTranslator();
  const { theme } = useBoardAppearance();
  const content = alignRect(body, body.width, Math.min(body.height, body.width * 0.8));
  const [trophy, heading, band, ...rankRects] = splitRows(
    content,
    [28, 11, 27, 12, 12],
    content.height * 0.025,
  );
  return (
    <>
      <BoardIcon icon="trophy" rect={trophy} color={theme.digit} />
      <BoardText text={translate('competitions.champion')} rect={heading} testID="board-champion" />
      <NameBand team={getItem(participants, 0).teamSnapshot} rect={band} />
      {participants.slice(1).map(({ teamSnapshot: { name } }, index) => (
        <SizedText
          key={index}
          text={translate(index === 0 ? 'competitions.runnerUp' : 'competitions.third', { name })}
          rect={getItem(rankRects, index)}
          fontSize={fontSize * 0.85}
          color={theme.accent}
          isRegular
        />
      ))}
    </>
  );
}
