import { insetRect, splitColumns, type Alignment, type Rect } from '../parts/rect';
import { getTwoSidedLayout, type TwoSidedLayout } from '../parts/twoSidedLayout';

interface RallySideLayout {
  setsLabel: Rect;
  setCount: Rect;
  timeouts: Rect;
  timeoutsAlignment: Alignment;
}

interface RallyLayout {
  scores: TwoSidedLayout;
  /** The banner, the set number, the serve and the countdown. */
  status: Rect;
  /** The scores of the finished sets. */
  history: Rect;
  sides: RallySideLayout[];
}

function getStackedSide(counters: Rect): RallySideLayout {
  const [setsLabel, setCount, , timeouts] = splitColumns(counters, [26, 14, 25, 35]);
  return {
    setsLabel,
    setCount: insetRect(setCount, 0, -counters.height * 0.1),
    timeouts,
    timeoutsAlignment: 'right',
  };
}

export function getRallyLayout(area: Rect, hasTimeouts: boolean): RallyLayout {
  const scores = getTwoSidedLayout(area);
  const { header, footer } = scores;
  if (scores.isStacked) {
    return {
      scores,
      status: header,
      history: footer,
      sides: scores.sides.map((side) => getStackedSide(side.counters)),
    };
  }
  const [homeLabel, homeCount, status, awayCount, awayLabel] = splitColumns(
    header,
    [12, 8, 54, 8, 12],
    header.width * 0.018,
  );
  const [homeTimeouts, history, awayTimeouts] = splitColumns(footer, [13, 74, 13]);
  const createSide = (
    label: Rect,
    count: Rect,
    timeouts: Rect,
    timeoutsAlignment: Alignment,
  ): RallySideLayout => ({
    setsLabel: insetRect(label, 0, header.height * 0.34),
    setCount: insetRect(count, 0, header.height * 0.08),
    timeouts,
    timeoutsAlignment,
  });
  return {
    scores,
    status,
    history: hasTimeouts ? history : footer,
    sides: [
      createSide(homeLabel, homeCount, homeTimeouts, 'left'),
      createSide(awayLabel, awayCount, awayTimeouts, 'right'),
    ],
  };
}
