import { memo, useMemo, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { getItem } from '../../domain/core/arrays';
import { hasSets, type DartsRules } from '../../domain/engines/darts/dartsRules';
import type { DartsPlayer, DartsState } from '../../domain/engines/darts/dartsState';
import type { TeamSnapshot } from '../../domain/match/match';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardPanel } from '../parts/BoardPanel';
import { BoardText } from '../parts/BoardText';
import { Digits } from '../parts/Digits';
import { NameBand } from '../parts/NameBand';
import { insetRect } from '../parts/rect';
import { getGroupLayout, type PlayerLayout } from './groupLayout';
import { PlayerFigures } from './PlayerFigures';
import { VisitStatus } from './VisitStatus';

interface PlayerCardProps {
  player: DartsPlayer;
  sideIndex: number;
  team: TeamSnapshot;
  showsSets: boolean;
  layout: PlayerLayout;
  /** Present for the thrower. */
  markerIcon?: IconName;
}

const PlayerCard = memo(function PlayerCard({
  player,
  sideIndex,
  team,
  showsSets,
  layout: { panel, name, legs, score, figures },
  markerIcon,
}: PlayerCardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const counts = { sets: player.setCount, legs: player.legCount };
  const hasCaption = legs.width > legs.height * 2;
  const captionedText = translate(showsSets ? 'darts.board.setsAndLegs' : 'darts.board.legs', counts);
  const shortText = showsSets ? `${counts.sets}·${counts.legs}` : String(counts.legs);
  return (
    <>
      {panel && <BoardPanel rect={panel} radius={name.height / 6} />}
      <NameBand team={team} rect={name} markerIcon={markerIcon} markerTestID={`board-marker-${sideIndex}`} />
      <BoardBox rect={legs} color={theme.unlitDigit} />
      <BoardText
        text={hasCaption ? captionedText : shortText}
        rect={insetRect(legs, legs.height * 0.1, 0)}
        isLeftToRight={!hasCaption}
        testID={`board-legs-${sideIndex}`}
      />
      <Digits
        text={String(player.remaining)}
        rect={score}
        color={markerIcon ? theme.digit : theme.accent}
        minDigitCount={3}
        pulses
        testID={`board-score-${sideIndex}`}
      />
      {figures && <PlayerFigures player={player} sideIndex={sideIndex} rect={figures} />}
    </>
  );
});

/** The board for three to eight players: the thrower large, above the others in throwing order. */
export function GroupBoard({ session, area }: BoardProps<DartsRules, DartsState>): ReactElement {
  const { state, rules, match } = session;
  const playerCount = state.players.length;
  const { x, y, width, height } = area;
  const layout = useMemo(
    () => getGroupLayout({ x, y, width, height }, playerCount),
    [x, y, width, height, playerCount],
  );
  const markerIcon = state.winnerIndex === null ? 'bullseye-arrow' : 'trophy';
  return (
    <>
      <VisitStatus session={session} headlineRect={layout.headline} detailRect={layout.detail} />
      {state.players.map((player, sideIndex) => {
        const turnIndex = (sideIndex - state.throwerIndex + playerCount) % playerCount;
        return (
          <PlayerCard
            key={sideIndex}
            player={player}
            sideIndex={sideIndex}
            team={getItem(match.sides, sideIndex).teamSnapshot}
            showsSets={hasSets(rules)}
            layout={getItem(layout.players, turnIndex)}
            markerIcon={turnIndex === 0 ? markerIcon : undefined}
          />
        );
      })}
    </>
  );
}
