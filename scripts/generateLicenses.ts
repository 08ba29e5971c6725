/**
 * Writes `assets/licenses.json` for the fonts and for every package in the source maps of `npm run build`.
 * Licences that differ only in their copyright lines share one text, which keeps the bundle small.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface LicensedWork {
  name: string;
  license: string;
  /** Undefined for a package that is published without its licence file. */
  filePath: string | undefined;
}

const BUILD_DIRECTORY = 'dist';
const PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /^(Copyright (?!Holder|and )|\(c\) \d|with Reserved Font Name).*$/gm;
/** The name of a licence, or the rule under it. The screen shows the name itself. */
const HEADING_LINE = /^(\W*(The )?(MIT|ISC) Licen[cs]e\W*(\(MIT\))?|[=-]+)$/gim;
/** JSZip offers a choice of MIT or GPL, and the app takes MIT. */
const GPL_ALTERNATIVE = /^GPL version 3$[\s\S]*/m;
/** JSZip's browser build has these compiled in, so no source map names them. */
const EMBEDDED_PACKAGE_DIRECTORIES = ['immediate', 'lie', 'pako', 'setimmediate'].map(
  (name) => `node_modules/${name}`,
);

const FONTS: LicensedWork[] = [
  { name: 'DSEG', license: 'OFL-1.1', filePath: 'assets/fonts/DSEG-LICENSE.txt' },
  { name: 'Heebo', license: 'OFL-1.1', filePath: 'assets/fonts/Heebo-LICENSE.txt' },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    filePath: 'assets/fonts/MaterialDesignIcons-LICENSE.txt',
  },
];

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundledPackages(): LicensedWork[] {
  const directories = readdirSync(BUILD_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => readJson<{ sources: string[] }>(path.join(BUILD_DIRECTORY, filePath)).sources)
    .flatMap((sourcePath) => PACKAGE_DIRECTORY.exec(sourcePath)?.[0] ?? []);

  const packagesByName = new Map<string, LicensedWork>();
  for (const directory of new Set([...directories, ...EMBEDDED_PACKAGE_DIRECTORIES])) {
    const { name, license } = readJson<LicensedWork>(path.join(directory, 'package.json'));
    const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
    // `(MIT OR GPL-3.0-or-later)` becomes `MIT`.
    const chosenLicense = license.replace(/[()]| OR .*/g, '');
    packagesByName.set(name, {
      name,
      license: chosenLicense,
      filePath: fileName && path.join(directory, fileName),
    });
  }
  return [...packagesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return paragraphs.filter(Boolean).join('\n\n');
}

function readLicenseFile(filePath: string): { copyright: string; text: string } {
  // Hermes stores a string with any non-ASCII character at two bytes a character.
  const content = readFileSync(filePath, 'utf8')
    .replaceAll('\r', '')
    .replace(GPL_ALTERNATIVE, '')
    .replace(/^#+ ?/gm, '')
    .replace(/[“”]/g, '"')
    .replaceAll('©', '(c)');
  return {
    copyright: content.match(COPYRIGHT_LINE)?.join('\n') ?? '',
    text: unwrapParagraphs(content.replace(COPYRIGHT_LINE, '').replace(HEADING_LINE, '')),
  };
}

const works = [...FONTS, ...listBundledPackages()];
const texts: string[] = [];

function readLicense(work: LicensedWork): { copyright: string; text: string } {
  if (work.filePath) return readLicenseFile(work.filePath);
  const sibling = works.find(({ license, filePath }) => license === work.license && filePath);
  if (!sibling)
    throw new Error(`Package ${work.name} has no licence file, and no other package uses ${work.license}.`);
  return { copyright: '', text: readLicense(sibling).text };
}

const entries = works.map((work) => {
  const { copyright, text } = readLicense(work);
  if (!texts.includes(text)) texts.push(text);
  return { name: work.name, license: work.license, copyright, textIndex: texts.indexOf(text) };
});

writeFileSync('assets/licenses.json', `${JSON.stringify({ entries, texts }, null, 2)}\n`);
