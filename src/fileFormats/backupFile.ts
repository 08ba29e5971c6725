import * as z from 'zod';
import { competitionSchema } from '../domain/competitions/competition';
import { crestFileNameSchema, epochMsSchema, idSchema } from '../domain/core/fieldSchemas';
import type { MatchSession } from '../domain/match/session';
import { rulePresetSchema } from '../domain/sports/rulePreset';
import { playerSchema, teamSchema } from '../domain/teams/team';
import { settingsSchema } from '../storage/settings';
import { addCrestEntries, readCrestEntries, type Crests } from './crests';
import { catchAsDamaged, FileError } from './fileError';
import { BACKUP_LIMITS } from './fileLimits';
import {
  assertKnownVersion,
  createMatchDocument,
  FILE_SCHEMA_VERSION,
  parseMatchDocument,
} from './matchDocument';
import { createZipWriter, encodeJson, type ZipReader } from './zipArchive';

const MANIFEST_ENTRY_NAME = 'backup.json';

function createListSchema<Item extends { id: string }>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema).refine((items) => new Set(items.map(({ id }) => id)).size === items.length);
}

const manifestSchema = z.object({
  createdAt: epochMsSchema,
  settings: settingsSchema.omit({ installId: true }),
  teams: createListSchema(teamSchema),
  players: createListSchema(playerSchema),
  presets: createListSchema(rulePresetSchema),
  competitions: createListSchema(competitionSchema),
  matchIds: z.array(idSchema).transform((ids) => [...new Set(ids)]),
  crestFileNames: z.array(crestFileNameSchema).transform((fileNames) => [...new Set(fileNames)]),
});

/** Everything but the matches and crests, which have entries of their own. */
export type BackupManifest = z.infer<typeof manifestSchema>;
type BackupRecords = Omit<BackupManifest, 'matchIds' | 'crestFileNames'>;

interface BackupWriter {
  /** Throws `FileError` for a match that restore would refuse. */
  addMatch(session: MatchSession): Promise<void>;
  finish(records: BackupRecords, crests: Crests): Promise<Uint8Array>;
}

export interface Backup {
  manifest: BackupManifest;
  crests: Crests;
  /** Inflates and validates one match of `manifest.matchIds`. Throws `FileError`. */
  readMatch(matchId: string): Promise<MatchSession>;
}

const getMatchEntryName = (matchId: string): string => `matches/${matchId}.json`;

export function createBackupWriter(): BackupWriter {
  const zip = createZipWriter(BACKUP_LIMITS);
  const matchIds: string[] = [];
  return {
    async addMatch(session) {
      const matchDocument = createMatchDocument(session);
      await parseMatchDocument(matchDocument);
      await zip.addEntry(getMatchEntryName(session.match.id), encodeJson(matchDocument));
      matchIds.push(session.match.id);
    },
    async finish(records, crests) {
      // Parsing drops `installId`, and every other field that the schema does not name.
      const manifest = manifestSchema.parse({ ...records, matchIds, crestFileNames: [...crests.keys()] });
      await zip.addEntry(
        MANIFEST_ENTRY_NAME,
        encodeJson({ schemaVersion: FILE_SCHEMA_VERSION, ...manifest }),
      );
      await addCrestEntries(zip, crests);
      return zip.finish();
    },
  };
}

/** Validates the manifest and the crests. Null when `zip` is not a backup. Throws `FileError`. */
export async function readBackup(zip: ZipReader): Promise<Backup | null> {
  const directory = zip.findDirectory(MANIFEST_ENTRY_NAME);
  if (directory === null) return null;
  const manifestDocument = await zip.readJsonEntry(directory + MANIFEST_ENTRY_NAME);
  const manifest = await catchAsDamaged(() => {
    assertKnownVersion(manifestDocument);
    return manifestSchema.parse(manifestDocument);
  });
  return {
    manifest,
    crests: await readCrestEntries(zip, directory, manifest.crestFileNames),
    async readMatch(matchId) {
      const session = await parseMatchDocument(
        await zip.readJsonEntry(directory + getMatchEntryName(matchId)),
      );
      if (session.match.id !== matchId)
        throw new FileError('damaged', `entry of match "${matchId}" has another id`);
      return session;
    },
  };
}
