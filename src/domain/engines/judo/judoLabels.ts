import { getItem } from '../../core/arrays';
import { SECOND_MS } from '../../core/durations';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { CorrectionChoice, EventDescription, Transition } from '../engine';
import { findAward, findEventScore, getEventPenalty } from './judoEvents';
import { listScores, PENALTIES, SCORE_VALUES, type JudoRules } from './judoRules';
import { createJudoLabel, findVictory, type JudoState } from './judoState';

const EVENT_NAMES: Record<string, string> = {
  hold_start: 'holdStart',
  hold_end: 'holdEnd',
  hold_switch: 'holdSwitch',
  hold_cancel: 'holdCancel',
  decision: 'decision',
  set_score: 'setScore',
  period_start: 'goldenScore',
  period_end: 'timeUp',
};

function describeEffect(
  event: MatchEvent,
  rules: JudoRules,
  { before, after }: Transition<JudoState>,
): Label | undefined {
  if (event.type === 'hold_end' && before.hold) {
    const seconds = Math.floor((event.playedTimeMs - before.hold.startPlayedTimeMs) / SECOND_MS);
    const score = createJudoLabel(`term.${findAward(before, event, rules)?.score ?? 'noScore'}`);
    return createJudoLabel('event.holdResult', { seconds, score });
  }
  const victory = findVictory(after, rules);
  if (victory && !findVictory(before, rules)) {
    return createJudoLabel(
      'event.victory',
      { reason: createJudoLabel(`victory.${victory.reason}`) },
      victory.sideIndex,
    );
  }
  if (event.type !== 'foul') return undefined;
  const shidoCount = getItem(after.judokas, event.sideIndex ?? 0).shido;
  return createJudoLabel('event.shidoCount', { shidoCount, shidoLimit: rules.shidoLimit });
}

export function describeJudoEvent(
  event: MatchEvent,
  rules: JudoRules,
  transition?: Transition<JudoState>,
): EventDescription {
  const caption = transition && describeEffect(event, rules, transition);
  if (event.type === 'score' || event.type === 'foul') {
    const term = event.type === 'foul' ? getEventPenalty(event) : (findEventScore(event) ?? 'noScore');
    const title = createJudoLabel('event.call', { term: createJudoLabel(`term.${term}`) }, event.sideIndex);
    return { category: event.type, title, caption };
  }
  return {
    category: event.type.startsWith('period_') ? 'clock' : 'other',
    title: createJudoLabel(`event.${EVENT_NAMES[event.type] ?? 'setScore'}`, undefined, event.sideIndex),
    caption,
  };
}

export function getJudoCorrectionChoices(rules: JudoRules): CorrectionChoice[] {
  return [
    ...listScores(rules).map((score): CorrectionChoice => ({
      category: 'score',
      label: createJudoLabel(`term.${score}`),
      action: { type: 'score', value: SCORE_VALUES[score] },
      needsSide: true,
    })),
    ...PENALTIES.map((penalty): CorrectionChoice => ({
      category: 'foul',
      label: createJudoLabel(`term.${penalty}`),
      action: { type: 'foul', detail: { penalty } },
      needsSide: true,
    })),
  ];
}

export function getJudoRulesSummary(rules: JudoRules): Label[] {
  return [
    createJudoLabel('summary.length', { time: { durationMs: rules.boutDurationMs } }),
    createJudoLabel(rules.hasGoldenScore ? 'summary.goldenScore' : 'summary.noGoldenScore'),
    createJudoLabel('summary.hold', { seconds: rules.ipponHoldMs / SECOND_MS }),
  ];
}
