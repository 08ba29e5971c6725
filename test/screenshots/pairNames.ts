/** Doubles sides whose partners the board can name. */
export const PAIR_NAMES = { en: ['Dana / Noa', 'Maya / Tal'], he: ['דנה / נועה', 'מאיה / טל'] };
