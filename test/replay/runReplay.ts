import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { RECORD_PLAYERS } from './players';
import type { RecordedMatch } from './recordedMatch';

function listRecordFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .map((fileName) => join(path, fileName));
}

function findMismatches(record: RecordedMatch): string[] {
  const playRecord = RECORD_PLAYERS[record.sport];
  if (!playRecord) return [`no player for sport "${record.sport}"`];
  const actual = playRecord(record);
  return Object.entries(record.expected)
    .filter(([field, expected]) => !isDeepStrictEqual(actual[field], expected))
    .map(
      ([field, expected]) =>
        `${field}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual[field])}`,
    );
}

/** Prints each mismatch of one line, and returns true when it has none. */
function checkLine(line: string, location: string): boolean {
  let recordName = location;
  try {
    const record: RecordedMatch = JSON.parse(line);
    recordName = record.id;
    const mismatches = findMismatches(record);
    for (const mismatch of mismatches) console.log(`${recordName}: ${mismatch}`);
    return mismatches.length === 0;
  } catch (error) {
    console.log(`${recordName}: ${error}`);
    return false;
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run replay -- PATH...');
  process.exit(2);
}

const results = paths.flatMap(listRecordFiles).flatMap((filePath) =>
  readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => (line.trim() === '' ? [] : [checkLine(line, `${filePath}:${index + 1}`)])),
);
const failedCount = results.filter((hasPassed) => !hasPassed).length;
console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 && results.length > 0 ? 0 : 1;
