import type { BoardId, SportId } from '../core/boardIds';
import type { Engine } from '../engines/engine';
import type { Rules } from '../engines/ruleFields';

type BoardCategory = 'team' | 'racket' | 'target' | 'timing' | 'competition';

export type BoardLayout =
  | 'timedPeriods'
  | 'americanFootball'
  | 'rallySets'
  | 'tennis'
  | 'darts'
  | 'snooker'
  | 'petanque'
  | 'backgammon'
  | 'cricket'
  | 'baseball'
  | 'judo'
  | 'chessClock'
  | 'race'
  | 'intervalTimer';

/** An entry of the picker. */
export interface BoardDef {
  id: BoardId;
  /** `<nameKey>` is the name, and `<nameKey>Aliases`, where present, holds other words that find it. */
  nameKey: string;
  category: BoardCategory;
  /** A MaterialCommunityIcons name. */
  icon: string;
}

interface BuiltInPreset<SportRules extends Rules = Rules> {
  /** Its name is `<engine id>.preset.<sport id>.<id>`. */
  id: string;
  /** The differences from `defaultRules`. */
  rules: Partial<SportRules>;
}

export interface SideSetup {
  /** Decides the default names: Home and Away, Player 1, Lane 1. */
  kind: 'team' | 'player' | 'lane';
  minCount: number;
  maxCount: number;
  defaultCount: number;
  /** Translation keys and colours that replace the defaults of `kind`, such as White and Black. */
  defaults?: readonly { nameKey: string; color: string }[];
}

export interface SportDef<SportRules extends Rules = Rules> extends BoardDef {
  id: SportId;
  engine: Engine<SportRules>;
  boardLayout: BoardLayout;
  /** The rules of `engine.rulesSchema` that this sport shows, in order. */
  ruleSchema: readonly string[];
  defaultRules: SportRules;
  /** The first preset names `defaultRules` and has no differences. */
  presets: readonly (BuiltInPreset<SportRules> & { sideCount?: number })[];
  sides: SideSetup;
}

export const TWO_TEAMS: SideSetup = { kind: 'team', minCount: 2, maxCount: 2, defaultCount: 2 };
export const TWO_PLAYERS: SideSetup = { ...TWO_TEAMS, kind: 'player' };

type SportFields<SportRules extends Rules> = Omit<SportDef<SportRules>, 'nameKey' | 'ruleSchema'> & {
  ruleSchema: readonly (keyof SportRules & string)[];
};

/** Checks the rules against the engine's types. The sport's name is `<engine id>.sport.<id>`. */
export function defineSport<SportRules extends Rules>(fields: SportFields<SportRules>): SportDef {
  return { ...fields, nameKey: `${fields.engine.id}.sport.${fields.id}` };
}

export function getPresetNameKey(sport: SportDef, presetId: string): string {
  return `${sport.engine.id}.preset.${sport.id}.${presetId}`;
}

/** The complete rules of a built-in preset. */
export function getPresetRules(sport: SportDef, preset: BuiltInPreset): Rules {
  return { ...sport.defaultRules, ...preset.rules };
}
