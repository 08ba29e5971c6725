import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { he as getHebrewPluralCategory } from 'make-plural/cardinals';
import type { Label, LabelParameter } from '../domain/core/label';
import { isolateForeignScript, isolateLeftToRight, isolateSignedNumbers } from './bidirectionalText';
import { en } from './en';
import { formatDuration } from './formatClock';
import { he } from './he';

export type Language = 'en' | 'he';

type KeysOf<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string; one: string }
    ? Key
    : `${Key}.${KeysOf<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeysOf<typeof en>;
type TranslationParameters = Record<string, LabelParameter>;

export interface Translator {
  language: Language;
  isRightToLeft: boolean;
  translate(key: TranslationKey, params?: TranslationParameters): string;
  /** Renders a label of the domain, or any key that is computed at run time. */
  translateLabel(label: Label, sideNames?: readonly string[]): string;
  hasTranslation(key: string): boolean;
  /** `58–54`, home first, safe to embed in right-to-left text. */
  formatScores(scores: readonly (string | number)[]): string;
  /** `10 Jan 2027`. */
  formatDate(epochMs: number): string;
  /** `Today`, `Yesterday`, `6 Jan`, or with the year when it is not that of `nowMs`. */
  formatRelativeDate(epochMs: number, nowMs: number): string;
}

const PLACEHOLDER = /%\{(\w+)\}/g;

function createI18n(language: Language): I18n {
  const i18n = new I18n({ en, he }, { locale: language });
  i18n.pluralization.register('he', createPluralizer({ pluralizer: getHebrewPluralCategory }));
  // One pass, so that a placeholder inside a user's text stays text.
  i18n.interpolate = (_, message, options) =>
    message.replace(PLACEHOLDER, (placeholder, name: string) => String(options[name] ?? placeholder));
  return i18n;
}

function createTranslator(language: Language): Translator {
  const i18n = createI18n(language);
  const isRightToLeft = language === 'he';

  function formatScores(scores: readonly (string | number)[]): string {
    return isRightToLeft ? isolateLeftToRight(scores.join('–')) : scores.join('–');
  }

  function formatParameter(parameter: LabelParameter, sideNames: readonly string[]): string | number {
    if (typeof parameter === 'number') return parameter;
    if (typeof parameter === 'string') return isolateForeignScript(parameter, isRightToLeft);
    if ('durationMs' in parameter) return formatDuration(parameter.durationMs);
    return 'scores' in parameter ? formatScores(parameter.scores) : translateLabel(parameter, sideNames);
  }

  function translateLabel({ key, params = {}, sideIndex }: Label, sideNames: readonly string[] = []): string {
    const values: Record<string, string | number> = {};
    if (sideIndex !== undefined) values.side = formatParameter(sideNames[sideIndex] ?? '', sideNames);
    for (const [name, parameter] of Object.entries(params))
      values[name] = formatParameter(parameter, sideNames);
    const text = i18n.t(key, values);
    return isRightToLeft ? isolateSignedNumbers(text) : text;
  }

  function formatCalendarDate(date: Date, key: 'common.date.full' | 'common.date.dayAndMonth'): string {
    const month = { key: `common.month.${date.getMonth() + 1}` };
    return translateLabel({ key, params: { day: date.getDate(), month, year: date.getFullYear() } });
  }

  function formatRelativeDate(epochMs: number, nowMs: number): string {
    const date = new Date(epochMs);
    const today = new Date(nowMs);
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (date.toDateString() === today.toDateString()) return translateLabel({ key: 'common.date.today' });
    if (date.toDateString() === yesterday.toDateString())
      return translateLabel({ key: 'common.date.yesterday' });
    return formatCalendarDate(
      date,
      date.getFullYear() === today.getFullYear() ? 'common.date.dayAndMonth' : 'common.date.full',
    );
  }

  return {
    language,
    isRightToLeft,
    translate: (key, params) => translateLabel({ key, params }),
    translateLabel,
    hasTranslation: (key) => i18n.get(key) !== undefined,
    formatScores,
    formatDate: (epochMs) => formatCalendarDate(new Date(epochMs), 'common.date.full'),
    formatRelativeDate,
  };
}

export const TRANSLATORS: Record<Language, Translator> = {
  en: createTranslator('en'),
  he: createTranslator('he'),
};

/** Android reports Hebrew as `iw`. */
export function resolveLanguage(setting: Language | 'system', systemLanguageCode: string): Language {
  if (setting !== 'system') return setting;
  return systemLanguageCode === 'he' || systemLanguageCode === 'iw' ? 'he' : 'en';
}
