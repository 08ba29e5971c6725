import { padDigits } from '../domain/core/timeText';

/** At 3 UTF-8 bytes for a letter and 4 for an emoji, a name stays below the file systems' 255 bytes. */
const MAX_TITLE_LENGTH = 56;
const DEFAULT_TITLE = 'Scorebeam';
/** Control characters, direction marks, and characters that a file system or a URI reserves. */
const UNSAFE_CHARACTERS = /[\u0000-\u001F\u007F\u200E\u200F\u202A-\u202E\u2066-\u2069<>:"/\\|?*#%[\]{}^`]/g;

function formatLocalDate(epochMs: number): string {
  const date = new Date(epochMs);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => padDigits(part, 2))
    .join('-');
}

/** `<title> <yyyy-mm-dd>.<extension>`, with `title` made safe for every file system. */
export function createFileName(title: string, epochMs: number, extension: string): string {
  const words = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '');
  const safeTitle = Array.from(words).slice(0, MAX_TITLE_LENGTH).join('').trim();
  return `${safeTitle || DEFAULT_TITLE} ${formatLocalDate(epochMs)}.${extension}`;
}
