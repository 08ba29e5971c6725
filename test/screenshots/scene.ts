import type { Page } from 'playwright-core';
import type { MatchSide } from '../../src/domain/match/match';
import type { Language } from '../../src/translations/translator';
import { clickButtons } from '../browser/previewBrowser';
import { createSides, type MatchDriver } from '../support/MatchDriver';
import type { StorageSeed } from '../support/seedStorage';

/** One state of the app. Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  /** A `screen` is captured at phone and tablet sizes; a `board` at TV sizes and on a phone both ways up; a `tv` beside the phone. */
  kind?: 'screen' | 'board' | 'tv';
  /** What is stored, and the device's time, at launch. */
  prepare?(language: Language): StorageSeed & { nowMs?: number };
  /** Goes from Home to the state. */
  open?(page: Page, language: Language): Promise<unknown>;
}

export const TEAM_NAMES = { en: ['Lions', 'Hawks'], he: ['אריות', 'נצים'] };
export const LONG_NAMES = {
  en: ['Harbour United Wanderers Athletic Club B', 'Northern Valley Community School Seniors'],
  he: ['הפועל עמק המעיינות גלבוע נערות מחוזית ב', 'מכבי קריית מוצקין והסביבה ותיקים צפון א'],
};

type PlayMatch = (sides: MatchSide[], language: Language) => MatchDriver;

/** Control for the match that `playMatch` returns, after pressing `buttonIds`. */
export function createControlScene(name: string, playMatch: PlayMatch, ...buttonIds: string[]): Scene {
  return {
    name,
    prepare(language) {
      const driver = playMatch(createSides(2, TEAM_NAMES[language]), language);
      return { matches: [driver.session], nowMs: driver.nowMs };
    },
    open: (page) => clickButtons(page, 'resume-button', ...buttonIds),
  };
}

export function createBoardScene(name: string, playMatch: PlayMatch): Scene {
  return { ...createControlScene(name, playMatch, 'fullscreen-button'), kind: 'board' };
}

/** `<name>-control` and `<name>-board`. */
export function createMatchScenes(name: string, playMatch: PlayMatch): Scene[] {
  return [createControlScene(`${name}-control`, playMatch), createBoardScene(`${name}-board`, playMatch)];
}
