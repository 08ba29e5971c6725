import type { ComponentType } from 'react';
import type { MatchAction } from '../domain/core/events';
import type { Rules } from '../domain/engines/ruleFields';
import type { MatchSession } from '../domain/match/session';

export interface PanelProps<PanelRules = Rules, State = unknown> {
  session: MatchSession<PanelRules, State>;
}

/** What Control needs to operate one board layout. */
export interface ControlDef<PanelRules = Rules, State = unknown> {
  /** Everything between the board preview and the Undo bar, `ControlToolbar` included. It fills a flex column. */
  Panel: ComponentType<PanelProps<PanelRules, State>>;
  /** The height at which the panel's targets reach their minimum size. The preview shrinks to leave it; at most 400. */
  minHeight: number;
  /** Replaces `minHeight` once the match is decided, for a panel that then shows only the result. */
  decidedMinHeight?: number;
  /** True when the panel shows the board's content itself, as the chess clock does. */
  hidesPreview?: boolean;
  /** True when the panel has `SideColumns`, which the operator can swap. */
  hasSideColumns?: boolean;
  /** Present when the sides change ends; true while they are at the opposite ends from the start. */
  areEndsSwapped?(session: MatchSession<PanelRules, State>): boolean;
  /** The action for a tap on a side's half of the fullscreen board, in tap-to-score mode. */
  getTapAction?(session: MatchSession<PanelRules, State>, sideIndex: number): MatchAction | null;
}

/** Erases the engine's types. A sport's `boardLayout` pairs the definition with sessions of that engine. */
export function defineControls<PanelRules, State>(controlDef: ControlDef<PanelRules, State>): ControlDef {
  return controlDef as unknown as ControlDef;
}
