export interface HeaderColumns {
  /** The columns whose cells form the name, in reading order. */
  nameIndexes: number[];
  numberIndex: number | null;
}

// Headings are compared in lower case, without spaces or punctuation. Each list is in order of preference.
const FULL_NAME_HEADINGS = [
  /^(full|players?|participant)?names?$|^שם(מלא|ה?שחקן|ה?שחקנית|ה?משתתף)?$|^שמות$/,
  /^(player|participant|athlete)s?$|^(שחקן|שחקנית|שחקנים|שחקניות|משתתף|משתתפת|משתתפים)$/,
];
const TEAM_HEADINGS = [/^(team|club)(s|name)?$|^(שםה?)?קבוצה$|^קבוצות$/];
const FIRST_NAME_HEADINGS = [/^(first|given)(name)?$|^forename$|^(שם)?פרטי$/];
const LAST_NAME_HEADINGS = [/^(last|family)(name)?$|^surname$|^(שם)?משפחה$/];
const NUMBER_HEADINGS = [
  /^(shirt|jersey|squad|kit|bib)(number|num|no|#)?$|^(מספר|מס)?(חולצה|גופיה|גופייה)$/,
  /^(player)?(number|num|no|nr|#|№)$|^(מספר|מס)(שחקן)?$/,
];

const TITLE_WORDS =
  /\b(roster|squad|line-?up|players|participants|teams|list)\b|(^| )ה?(סגל|רשימ[הת]|הרכב|שחקני|שחקניות|משתתפים)( |$)/i;
/** A team's name or a year marks a title above players, but can be a participant's name. */
const ROSTER_TITLE_WORDS = /\b(team|season|u-?\d\d|20\d\d)\b|(^| )(קבוצת|עונת) /i;

function normalizeHeading(cell: string): string {
  return cell.toLowerCase().replace(/[\s_.:'"׳״*()/-]/g, '');
}

function isDigitsCell(cell: string): boolean {
  return /^#?\d+$/.test(cell);
}

function findColumn(headings: string[], patterns: RegExp[]): number | null {
  const indexes = patterns.map((pattern) => headings.findIndex((heading) => pattern.test(heading)));
  return indexes.find((index) => index !== -1) ?? null;
}

/** The columns that `cells` name, or null when they are not a header row. */
export function findHeaderColumns(cells: string[]): HeaderColumns | null {
  if (cells.some(isDigitsCell)) return null;
  const [firstCell = ''] = cells;
  const words = firstCell.split(' ');
  const isSpaceSeparated =
    cells.length === 1 &&
    words.length === 2 &&
    findColumn(words.map(normalizeHeading), NUMBER_HEADINGS) !== null;
  const headings = (isSpaceSeparated ? words : cells).map(normalizeHeading);

  const fullNameIndex = findColumn(headings, FULL_NAME_HEADINGS);
  const firstNameIndex = findColumn(headings, FIRST_NAME_HEADINGS) ?? fullNameIndex;
  const lastNameIndex = findColumn(headings, LAST_NAME_HEADINGS);
  const nameIndexes = (
    lastNameIndex === null
      ? [fullNameIndex ?? firstNameIndex ?? findColumn(headings, TEAM_HEADINGS)]
      : [firstNameIndex, lastNameIndex]
  ).filter((index) => index !== null);
  return nameIndexes.length === 0
    ? null
    : { nameIndexes, numberIndex: findColumn(headings, NUMBER_HEADINGS) };
}

/** True when `cells` have a heading such as "No." above a number in `nextCells`, whatever their other headings are. */
export function hasNumberHeading(cells: string[], nextCells: string[]): boolean {
  const numberIndex = findColumn(cells.map(normalizeHeading), NUMBER_HEADINGS);
  return numberIndex !== null && !cells.some(isDigitsCell) && isDigitsCell(nextCells[numberIndex] ?? '');
}

/** True for a leading row such as "Lions roster", "Sunday:" or Excel's "sep=;". */
export function isTitle(text: string, isRoster: boolean): boolean {
  if (/^#?\d{1,3}\b/.test(text) && isRoster) return false;
  return /:\*?$|^sep=/.test(text) || TITLE_WORDS.test(text) || (isRoster && ROSTER_TITLE_WORDS.test(text));
}
