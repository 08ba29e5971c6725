import { Fragment, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import { hasSets, type DartsRules } from '../../domain/engines/darts/dartsRules';
import type { DartsPlayer } from '../../domain/engines/darts/dartsState';
import { useTranslator } from '../../translations/TranslatorContext';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { Digits } from '../parts/Digits';
import { splitColumns, splitRows, type Rect } from '../parts/rect';
import { estimateTextWidth } from '../parts/textMetrics';

interface LegCountersProps {
  player: DartsPlayer;
  sideIndex: number;
  rules: DartsRules;
  rect: Rect;
}

/** A player's legs, after the sets in a match of sets. */
export function LegCounters({ player, sideIndex, rules, rect }: LegCountersProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const legs = { name: 'legs', count: player.legCount } as const;
  const counters = hasSets(rules) ? [{ name: 'sets', count: player.setCount } as const, legs] : [legs];
  const cells = splitColumns(
    rect,
    counters.map(({ name }) => estimateTextWidth(translate(`darts.form.${name}`))),
    rect.width * 0.1,
  );
  return (
    <>
      {counters.map(({ name, count }, index) => {
        const [labelRect, countRect] = splitRows(getItem(cells, index), [1, 1.7]);
        return (
          <Fragment key={name}>
            <BoardText text={translate(`darts.form.${name}`)} rect={labelRect} />
            <Digits
              text={String(count)}
              rect={countRect}
              color={theme.accent}
              pulses
              testID={`board-${name}-${sideIndex}`}
            />
          </Fragment>
        );
      })}
    </>
  );
}
