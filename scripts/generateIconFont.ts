/**
 * Writes `assets/fonts/Icons.ttf` and its glyph map: the Material Design Icons whose names occur as strings in `src/`.
 * The complete set would add a 1.3 MB font and 0.18 MB of bytecode.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = 'src';
const ICON_RULE = /\.mdi-([\w-]+)::before {\s+content: "\\(\w+)"/g;
const STRING_LITERAL = /(?<=['"])[a-z][a-z\d-]*(?=['"])/g;

function readSourceStrings(): Set<string> {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => /\.tsx?$/.test(filePath) && !filePath.includes('.test.'),
  );
  const readStrings = (filePath: string): string[] =>
    readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').match(STRING_LITERAL) ?? [];
  return new Set(filePaths.flatMap(readStrings));
}

/** The code point of every icon of the complete set, by name. */
function readCodePoints(): [string, number][] {
  const styleSheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  return [...styleSheet.matchAll(ICON_RULE)].map(([, name, digits]) => [name!, parseInt(digits!, 16)]);
}

async function writeIconFont(): Promise<void> {
  const sourceStrings = readSourceStrings();
  const glyphMap = Object.fromEntries(readCodePoints().filter(([name]) => sourceStrings.has(name)));
  const completeFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  writeFileSync(
    'assets/fonts/Icons.ttf',
    await subsetFont(completeFont, characters, { targetFormat: 'sfnt' }),
  );
  writeFileSync('assets/fonts/Icons.json', `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void writeIconFont();
