import type { MatchAction } from '../../core/events';
import type { CricketRules } from './cricketRules';

export const CALLS = ['wide', 'noBall'] as const;
export const BYE_KINDS = ['bye', 'legBye'] as const;
export const DISMISSALS = [
  'bowled',
  'caught',
  'lbw',
  'runOut',
  'stumped',
  'hitWicket',
  'obstruction',
] as const;
/** The most runs that the batters can make from one delivery, overthrows included. */
export const MAX_DELIVERY_RUNS = 9;

export type Call = (typeof CALLS)[number];
export type ByeKind = (typeof BYE_KINDS)[number];
type Dismissal = (typeof DISMISSALS)[number];

export interface Delivery {
  /** Runs completed or the boundary, without the runs awarded for `call`. */
  runs: number;
  /** Absent for a legal ball. */
  call?: Call;
  /** Present when `runs` did not come off the bat. All the runs of a wide are wides. */
  byeKind?: ByeKind;
  dismissal?: Dismissal;
}

/** The runs that the umpire awards for a wide or no-ball. */
export function getCallRuns(call: Call | undefined, rules: CricketRules): number {
  if (call === undefined) return 0;
  return call === 'wide' ? rules.wideRuns : rules.noBallRuns;
}

export function getBatterRuns(delivery: Delivery): number {
  return delivery.call === 'wide' || delivery.byeKind ? 0 : delivery.runs;
}

/** False for the dismissals that happen while running: those keep the completed runs and stand on a no-ball. */
export function isBowlerDismissal(dismissal: Dismissal): boolean {
  return dismissal !== 'runOut' && dismissal !== 'obstruction';
}

const CALL_SYMBOLS: Record<Call, string> = { wide: 'wd', noBall: 'nb' };
const BYE_SYMBOLS: Record<ByeKind, string> = { bye: 'b', legBye: 'lb' };

/** The scorebook's notation: "•", "4", "W", "2lb", "wd", "nb+4" or "1+W". */
export function formatDelivery({ runs, call, byeKind, dismissal }: Delivery): string {
  const runsSymbol = runs > 0 && `${runs}${byeKind ? BYE_SYMBOLS[byeKind] : ''}`;
  return [call && CALL_SYMBOLS[call], runsSymbol, dismissal && 'W'].filter(Boolean).join('+') || '•';
}

/** `value` is every run of the delivery. The type is `wicket` for a dismissal that scores nothing. */
export function createDeliveryAction(
  sideIndex: number,
  delivery: Delivery,
  rules: CricketRules,
): MatchAction {
  const { runs, call, byeKind, dismissal } = delivery;
  const value = runs + getCallRuns(call, rules);
  return {
    type: dismissal && value === 0 ? 'wicket' : 'score',
    sideIndex,
    value,
    detail: { ...(call && { call }), ...(byeKind && { byeKind }), ...(dismissal && { dismissal }) },
  };
}

export function isDeliveryAction(action: MatchAction): boolean {
  return action.type === 'wicket' || (action.type === 'score' && action.detail?.isPenalty !== true);
}

/** `action` satisfies `cricketActionSchema`, so its `detail` has the fields of a `Delivery`. */
export function readDelivery(action: MatchAction, rules: CricketRules): Delivery {
  const { call, byeKind, dismissal } = (action.detail ?? {}) as Omit<Delivery, 'runs'>;
  return { runs: (action.value ?? 0) - getCallRuns(call, rules), call, byeKind, dismissal };
}
