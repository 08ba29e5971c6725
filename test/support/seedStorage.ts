import type { MatchSession } from '../../src/domain/match/session';
import { createMatchRepository } from '../../src/storage/matchRepository';
import { createRecordStorage } from '../../src/storage/records';
import { createDefaultSettings, SETTINGS_KEY, type Settings } from '../../src/storage/settings';
import type { FakeStorage } from '../fakes/FakeStorage';

export interface StorageSeed {
  matches?: MatchSession[];
  settings?: Partial<Settings>;
  /** Other records by key, such as `team:<id>`. */
  records?: Record<string, unknown>;
}

const INSTALL_ID = '3f2b8c1e-7a54-4d09-9c36-5e1f0a2b4c6d';

/** Writes `seed` as the app would have stored it. */
export async function seedStorage(storage: FakeStorage, seed: StorageSeed) {
  const records = createRecordStorage(storage, () => {});
  const repository = createMatchRepository(records);
  for (const session of seed.matches ?? []) await repository.writeMatch(session);
  if (seed.settings)
    await records.writeRecord(SETTINGS_KEY, { ...createDefaultSettings(INSTALL_ID), ...seed.settings });
  for (const [key, data] of Object.entries(seed.records ?? {})) await records.writeRecord(key, data);
}
