import type { Match } from '../domain/match/match';
import { createImportId } from './checksum';
import { addCrestEntries, listSideCrestFileNames, readCrestEntries, type Crests } from './crests';
import { FileError } from './fileError';
import { MATCH_FILE_LIMITS } from './fileLimits';
import { createMatchDocument, parseMatchDocument, type MatchWithEvents } from './matchDocument';
import { createZipWriter, encodeJson, openZip } from './zipArchive';

const MATCH_ENTRY_NAME = 'match.json';

export interface MatchFileContent extends MatchWithEvents {
  crests: Crests;
}

/** Replaces the crest of each side with `getNewFileName(crestFileName)`; undefined removes it. */
function mapCrestFileNames(match: Match, getNewFileName: (fileName: string) => string | undefined): Match {
  const sides = match.sides.map((side) => {
    const fileName = side.teamSnapshot.crestFileName;
    if (fileName === undefined) return side;
    return { ...side, teamSnapshot: { ...side.teamSnapshot, crestFileName: getNewFileName(fileName) } };
  });
  return { ...match, sides };
}

/** A side whose crest is not in `crests` is written without one. Throws `FileError` where import would. */
export async function createMatchFile({ match, events, crests }: MatchFileContent): Promise<Uint8Array> {
  const exportedMatch = mapCrestFileNames(match, (fileName) => (crests.has(fileName) ? fileName : undefined));
  const matchDocument = createMatchDocument({ match: exportedMatch, events });
  await parseMatchDocument(matchDocument);
  const zip = createZipWriter(MATCH_FILE_LIMITS);
  await zip.addEntry(MATCH_ENTRY_NAME, encodeJson(matchDocument));
  await addCrestEntries(zip, crests);
  return zip.finish();
}

/** The validated content of a match file, with the sender's identifiers. Throws `FileError`. */
export async function readMatchFile(bytes: Uint8Array): Promise<MatchFileContent> {
  const zip = await openZip(bytes, MATCH_FILE_LIMITS);
  const directory = zip.findDirectory(MATCH_ENTRY_NAME);
  if (directory === null) throw new FileError('wrongType', `zip has no entry "${MATCH_ENTRY_NAME}"`);
  const { match, events } = await parseMatchDocument(await zip.readJsonEntry(directory + MATCH_ENTRY_NAME));
  return {
    match,
    events,
    crests: await readCrestEntries(zip, directory, listSideCrestFileNames(match.sides)),
  };
}

export interface ImportedCopy extends MatchFileContent {
  /** For a file with a video alignment, the identifier that release 1.0 gave its copy. */
  legacyId?: string;
}

function createContentId(match: Omit<Match, 'id'>, events: MatchWithEvents['events']): string {
  // `clockBefore` serves only Undo, and is most of the size of a chess event.
  const eventContents = events.map((event) => ({
    ...event,
    id: undefined,
    matchId: undefined,
    clockBefore: undefined,
  }));
  return createImportId(encodeJson([match, eventContents]));
}

/**
 * A read-only copy of `content` that is linked to no local team or competition. Its identifier and crest
 * file names derive from its content: they replace nothing local, and are equal only for an equal match.
 * The video alignment is the reader's own, so it is no part of the identifier.
 */
export function createImportedCopy(content: MatchFileContent): ImportedCopy {
  const crests = new Map<string, Uint8Array>();
  const renamedMatch = mapCrestFileNames(content.match, (fileName) => {
    const crest = content.crests.get(fileName);
    if (!crest) return undefined;
    const importedFileName = `${createImportId(crest)}.png`;
    crests.set(importedFileName, crest);
    return importedFileName;
  });
  const { id: senderId, competitionId, fixtureId, ...matchFields } = renamedMatch;
  const sides = matchFields.sides.map(({ teamId, ...side }) => side);
  const unlinkedMatch = { ...matchFields, sides, source: 'imported' as const };
  const id = createContentId({ ...unlinkedMatch, videoStartEpochMs: undefined }, content.events);
  const legacyId =
    unlinkedMatch.videoStartEpochMs === undefined
      ? undefined
      : createContentId(unlinkedMatch, content.events);
  const events = content.events.map((event) => ({ ...event, matchId: id }));
  return { match: { ...unlinkedMatch, id }, events, crests, legacyId };
}
