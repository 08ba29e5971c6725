export const MEGABYTE = 1024 * 1024;

export interface ArchiveLimits {
  maxFileBytes: number;
  /** The sum over all entries. */
  maxInflatedBytes: number;
  maxEntryCount: number;
}

export const MAX_EVENT_COUNT = 100_000;
export const MAX_ENTRY_BYTES = 50 * MEGABYTE;

export const MATCH_FILE_LIMITS: ArchiveLimits = {
  maxFileBytes: 20 * MEGABYTE,
  maxInflatedBytes: MAX_ENTRY_BYTES,
  maxEntryCount: 1000,
};

/** A backup is read one entry at a time, so its inflated total can exceed the memory of a phone. */
export const BACKUP_LIMITS: ArchiveLimits = {
  maxFileBytes: 200 * MEGABYTE,
  maxInflatedBytes: 2000 * MEGABYTE,
  maxEntryCount: 50_000,
};
